import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Battery } from '../../src/components/Battery';
import { LinkStatus } from '../../src/components/LinkStatus';
import { Text } from '../../src/components/Text';
import { Toggles } from '../../src/components/Toggles';
import { LiveWindow } from '../../src/components/window/LiveWindow';
import { NightSky } from '../../src/components/window/NightSky';
import { WindowFrame } from '../../src/components/window/WindowFrame';
import { fromRgb } from '../../src/domain/colour';
import { BRIGHTNESS_LABELS, EFFECT_LABELS } from '../../src/domain/labels';
import { row, SPACE } from '../../src/theme/metrics';
import type { VirtualLight } from '../simulator/VirtualLight';
import type { Lab } from './Lab';

const WINDOW_SIZE = 92;
const BLINK_MS = 500;
const SLOW_MS = 400;
const DAYLIGHT = '#7dc4f5';

type Props = Readonly<{ lab: Lab; light: VirtualLight; now: number; time: SharedValue<number> }>;

/** A virtual light, drawn from its own state and not from the app's. */
export function LabLight({ lab, light, now, time }: Props) {
  const { lamp, info, advertisedName, dark } = light.memory;
  const { rgb, on: _, summerMode, ...playing } = lamp;
  const { loadW, batteryPct } = light.energy;
  const isLit = light.blinkUntil > now ? now % (2 * BLINK_MS) < BLINK_MS : loadW > 0;
  return (
    <>
      <View style={styles.light}>
        <NightSky stars={8} style={styles.sky}>
          {!dark && <View style={[StyleSheet.absoluteFill, styles.day]} />}
          {isLit ? (
            <LiveWindow {...playing} {...fromRgb(rgb)} size={WINDOW_SIZE} time={time} />
          ) : (
            <WindowFrame size={WINDOW_SIZE} />
          )}
        </NightSky>
        <View style={styles.words}>
          <Text type="label">{advertisedName}</Text>
          <Text type="caption" tone="secondary">
            {EFFECT_LABELS[lamp.effect]}, {BRIGHTNESS_LABELS[lamp.brightness].toLowerCase()}
            {summerMode && ', summer'}
          </Text>
          <Text type="caption" tone="secondary">
            Offset {lamp.phaseOffset}, seed {lamp.seed}
          </Text>
          <LinkStatus reachable={light.connected} label={light.connected ? 'Linked' : 'No link'} />
          <Battery pct={batteryPct} />
        </View>
      </View>
      <Toggles
        toggles={[
          {
            label: 'Slow link',
            on: light.delayMs > 0,
            onChange: (on) => lab.setLight(info.serial, { delayMs: on ? SLOW_MS : 0 }),
          },
          {
            label: 'Refusing',
            on: light.refusing,
            onChange: (refusing) => lab.setLight(info.serial, { refusing }),
          },
          {
            label: 'Faulty',
            on: light.memory.power.fault,
            onChange: (fault) => lab.setLight(info.serial, { fault }),
          },
          { label: 'On', on: lamp.on, onChange: (on) => lab.setLight(info.serial, { on }) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  light: row(SPACE.gap),
  sky: { width: 116, height: 116 },
  day: { backgroundColor: DAYLIGHT },
  words: { flex: 1, gap: 2 },
});
