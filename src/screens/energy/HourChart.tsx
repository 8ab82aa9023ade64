import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, Path, Pattern, Rect } from 'react-native-svg';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { stackBar, type HourSlot } from '../../domain/history';
import { SPACE } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/scheme';
import { describeHour, describeSlot } from './series';

const POINTS_PER_MINUTE = 2;
const MARGIN = 8;
const HEIGHT = 60 * POINTS_PER_MINUTE + 2 * MARGIN;
const GRID_MINUTES = [60, 30, 0];
/** Drawn aslant, since iOS ignores a pattern's transform. */
const DIAGONALS = 'M-2 2l4-4M-2 10L10-2M6 10l4-4';

const yOf = (minutes: number) => HEIGHT - MARGIN - minutes * POINTS_PER_MINUTE;
const xOf = (hours: number) => `${(hours / 24) * 100}%`;

const Bars = memo(function Bars({ slots }: Readonly<{ slots: readonly HourSlot[] }>) {
  const palette = usePalette();
  const stripes = useId();
  return (
    <Svg width="100%" height={HEIGHT}>
      <Defs>
        {(['solar', 'adapter'] as const).map((source) => (
          <Pattern key={source} id={stripes + source} width={8} height={8} patternUnits="userSpaceOnUse">
            <Rect width={8} height={8} fill={palette[source]} />
            <Path d={DIAGONALS} stroke={palette.card} strokeWidth={3.6} />
            <Path d={DIAGONALS} stroke={palette.lighting} strokeWidth={2.4} />
          </Pattern>
        ))}
      </Defs>
      {GRID_MINUTES.map((minutes) => (
        <Line key={minutes} x1={0} x2="100%" y1={yOf(minutes)} y2={yOf(minutes)} stroke={palette.divider} />
      ))}
      {slots.map(({ hour, readings: [reading] }) => {
        if (!reading)
          return <Circle key={hour} cx={xOf(hour + 0.5)} cy={yOf(3)} r={1.5} fill={palette.secondary} />;
        const column = { x: xOf(hour + 0.12), width: xOf(0.76) };
        return (
          <G key={hour} testID="bar">
            <Rect {...column} y={yOf(1)} height={POINTS_PER_MINUTE} fill={palette.secondary} />
            {stackBar(reading).map(({ source, lit, fromMin, toMin }) => (
              <Rect
                key={fromMin}
                {...column}
                y={yOf(toMin)}
                height={(toMin - fromMin) * POINTS_PER_MINUTE}
                fill={source && lit ? `url(#${stripes + source})` : palette[source ?? 'lighting']}
              />
            ))}
          </G>
        );
      })}
    </Svg>
  );
});

type Props = Readonly<{ slots: readonly HourSlot[]; chosen: number; onChoose: (hour: number) => void }>;

export function HourChart({ slots, chosen, onChoose }: Props) {
  const styles = useStyles();
  const axisText = { type: 'caption', tone: 'secondary', maxFontSizeMultiplier: 1.5 } as const;
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.minutes}>
        {GRID_MINUTES.map((minutes) => (
          <Text key={minutes} {...axisText}>
            {minutes}
          </Text>
        ))}
      </View>
      <View style={styles.share}>
        <View>
          <Bars slots={slots} />
          <View style={[StyleSheet.absoluteFill, styles.across]}>
            {slots.map((slot) => (
              <Touchable
                key={slot.hour}
                aria-label={describeSlot(slot)}
                selected={slot.hour === chosen}
                onPress={() => onChoose(slot.hour)}
                style={styles.share}
              >
                {slot.hour === chosen && <View style={styles.marker} />}
              </Touchable>
            ))}
          </View>
        </View>
        <View aria-hidden style={styles.across}>
          {[0, 6, 12, 18].map((hour) => (
            <Text key={hour} {...axisText} style={styles.share}>
              {describeHour(hour)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flexDirection: 'row', gap: SPACE.small },
  minutes: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
  marker: {
    flex: 1,
    marginHorizontal: -2,
    borderRadius: SPACE.tiny,
    borderWidth: 2,
    borderColor: palette.text,
  },
}));
