import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { row } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/scheme';

const PASS_MS = 1_100;
const LAGS = [0, 0.25, 0.5, 0.75];
const HEIGHT = 14;

function Chevron({
  colour,
  lag,
  time,
}: Readonly<{ colour: string; lag: number; time: SharedValue<number> }>) {
  const pulse = useAnimatedStyle(() => ({ opacity: 1 - 0.8 * ((time.get() / PASS_MS + 0.75 - lag) % 1) }));
  return (
    <Animated.View style={pulse}>
      <Svg width={8} height={HEIGHT}>
        <Path
          d="M2 2l4 5-4 5"
          stroke={colour}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </Animated.View>
  );
}

type Props = Readonly<{
  name: string;
  tone: Tone;
  active: boolean;
  degrees: number;
  time: SharedValue<number>;
}>;

/** Arrows where energy flows, and a dotted line where it could. */
export function FlowArrows({ name, tone, active, degrees, time }: Props) {
  const palette = usePalette();
  return (
    <View testID={`${name} path`} style={[styles.path, { transform: [{ rotate: `${degrees}deg` }] }]}>
      {active ? (
        LAGS.map((lag) => <Chevron key={lag} colour={palette[tone]} lag={lag} time={time} />)
      ) : (
        <Svg width="90%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={palette.secondary}
            strokeWidth={2}
            strokeDasharray={[3, 5]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ path: { ...row(0), justifyContent: 'space-evenly', height: HEIGHT } });
