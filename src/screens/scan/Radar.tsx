import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { useAnimationTime } from '../../hooks/useAnimationTime';
import { circle } from '../../theme/metrics';
import { FILLS } from '../../theme/palettes';

const SPAN = 124;
const RIPPLE_MS = 2_700;

function Ripple({ time, lead }: Readonly<{ time: SharedValue<number>; lead: number }>) {
  const spread = useAnimatedStyle(() => {
    const age = (time.get() / RIPPLE_MS + lead) % 1;
    return { opacity: 0.5 * (1 - age), transform: [{ scale: 0.38 + 0.62 * age }] };
  });
  return <Animated.View style={[styles.ripple, spread]} />;
}

export function Radar() {
  const time = useAnimationTime(true);
  return (
    <View aria-hidden style={styles.radar}>
      {[0, 1 / 3, 2 / 3].map((lead) => (
        <Ripple key={lead} time={time} lead={lead} />
      ))}
      <View style={styles.core}>
        <Icon name="bluetooth" size={22} tone="onFill" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { ...circle(SPAN), alignSelf: 'center' },
  ripple: { ...circle(SPAN), position: 'absolute', backgroundColor: FILLS.accent },
  core: { ...circle(48), backgroundColor: FILLS.accent },
});
