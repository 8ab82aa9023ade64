import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { circle, SPRING } from '../theme/metrics';
import { FILLS } from '../theme/palettes';
import { themedStyles } from '../theme/scheme';
import { Row, type RowProps } from './Row';

const KNOB = 24;
const TRAVEL = 20;

type Props = Pick<RowProps, 'title' | 'detail' | 'icon'> &
  Readonly<{ label?: string; on: boolean; onChange: (on: boolean) => void }>;

export function SwitchRow({ on, onChange, label, ...row }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(on ? TRAVEL : 0, SPRING) }],
  }));
  return (
    <Row
      {...row}
      role="switch"
      aria-label={label ?? row.title}
      accessibilityHint={row.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.on]}>
          <Animated.View style={[styles.knob, slide]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  track: { padding: 3, paddingRight: 3 + TRAVEL, borderRadius: KNOB, backgroundColor: palette.switchOff },
  on: { backgroundColor: FILLS.accent },
  knob: { ...circle(KNOB), backgroundColor: FILLS.text },
}));
