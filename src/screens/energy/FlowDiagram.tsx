import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { EnergyReading } from '../../domain/energy';
import { describeBattery } from '../../domain/labels';
import { useAnimationTime } from '../../hooks/useAnimationTime';
import { circle, row, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/scheme';
import { BatteryRing } from './BatteryRing';
import { FlowArrows } from './FlowArrows';

/** Text inside a drawing can grow only so far. */
const DRAWN_TEXT = { maxFontSizeMultiplier: 1.25 };

type Part = Readonly<{ name: string; icon: IconName; tone: Tone; watts: number | undefined }>;

const describeWatts = (watts: number | undefined) =>
  watts === undefined ? '—' : `${Number(watts.toFixed(2))} W`;

function Terminal({ name, icon, tone, watts }: Part) {
  const shown = watts ? tone : 'secondary';
  return (
    <View style={styles.terminal}>
      <Text {...DRAWN_TEXT} type="caption" tone="secondary">
        {name}
      </Text>
      <View style={[styles.disc, { borderColor: usePalette()[shown] }]}>
        <Icon name={icon} size={22} tone={shown} />
      </View>
      <Text {...DRAWN_TEXT} type="tag">
        {describeWatts(watts)}
      </Text>
    </View>
  );
}

export function FlowDiagram({ energy, live }: Readonly<{ energy: EnergyReading | null; live: boolean }>) {
  const time = useAnimationTime(live);
  const solar: Part = { name: 'Solar', icon: 'sunny', tone: 'solar', watts: energy?.solarW };
  const adapter: Part = { name: 'Adapter', icon: 'flash', tone: 'adapter', watts: energy?.adapterW };
  const lamp: Part = { name: 'Lamp', icon: 'bulb', tone: 'lighting', watts: energy?.loadW };
  const arrows = ({ name, tone, watts }: Part, degrees: number) => (
    <FlowArrows
      name={name}
      tone={live ? tone : 'secondary'}
      active={Boolean(watts)}
      degrees={degrees}
      time={time}
    />
  );
  const spoken = [solar, adapter, lamp].map(({ name, watts }) => `${name} ${describeWatts(watts)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[`Battery ${describeBattery(energy?.batteryPct ?? null)}`, ...spoken].join(', ')}
      style={styles.diagram}
    >
      <View style={styles.sources}>
        <Terminal {...solar} />
        <Terminal {...adapter} />
      </View>
      <View style={styles.paths}>
        {arrows(solar, 22)}
        {arrows(adapter, -22)}
      </View>
      <BatteryRing energy={energy} />
      <View style={styles.paths}>{arrows(lamp, 0)}</View>
      <Terminal {...lamp} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { ...row(SPACE.tiny), width: '100%', maxWidth: 340, alignSelf: 'center' },
  sources: { gap: SPACE.small },
  terminal: { alignItems: 'center', gap: 1 },
  disc: { ...circle(50), borderWidth: 3 },
  paths: { flex: 1, gap: 46 },
});
