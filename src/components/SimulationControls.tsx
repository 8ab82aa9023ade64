import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Simulation, SimulationView, Sky } from '../domain/simulation';
import { SPACE } from '../theme/metrics';
import { Segmented, type Segment } from './Segmented';
import { Toggles } from './Toggles';

const SKIES: readonly Segment<Sky>[] = [
  { value: 'clock', label: 'Now', icon: 'time-outline' },
  { value: 'day', label: 'Day', icon: 'sunny' },
  { value: 'night', label: 'Night', icon: 'moon' },
];
const BATTERY_PCT = { flat: 5, stillFlat: 15, charged: 80 };

type Props = Readonly<{
  simulation: Simulation;
  renderLight: (light: SimulationView['lights'][number]) => ReactNode;
  lightStyle?: StyleProp<ViewStyle>;
}>;

export function SimulationControls({
  simulation: { subscribe, view, setSky, setLight },
  renderLight,
  lightStyle,
}: Props) {
  const { sky, lights } = useSyncExternalStore(subscribe, view);
  return (
    <>
      <Segmented label="Sky" segments={SKIES} value={sky} onChange={setSky} />
      <View style={styles.lights}>
        {lights.map((light) => (
          <View
            key={light.serial}
            role="group"
            aria-label={light.advertisedName}
            style={[styles.light, lightStyle]}
          >
            {renderLight(light)}
            <Toggles
              toggles={[
                {
                  label: 'Adapter',
                  on: light.adapterPlugged,
                  onChange: (adapterPlugged) => setLight(light.serial, { adapterPlugged }),
                },
                {
                  label: 'Flat battery',
                  on: light.batteryPct <= BATTERY_PCT.stillFlat,
                  onChange: (flat) =>
                    setLight(light.serial, { batteryPct: BATTERY_PCT[flat ? 'flat' : 'charged'] }),
                },
                {
                  label: 'Far away',
                  on: !light.inRange,
                  onChange: (away) => setLight(light.serial, { inRange: !away }),
                },
              ]}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lights: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gutter },
  light: { width: '100%', gap: SPACE.small },
});
