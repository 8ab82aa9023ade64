import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { toCss, type Colour } from '../../domain/colour';
import { describeColour } from '../../domain/labels';
import { NIGHT, SATURATION_TRACK } from '../../theme/art';
import { circle } from '../../theme/metrics';
import { FLOATING_SHADOW } from '../../theme/palettes';
import { useWheelDrag } from './useWheelDrag';
import { WheelDisc } from './WheelDisc';
import { offsetOf, REACH, stepColour, THUMB_SIZE, WHEEL_RADIUS } from './wheelGeometry';

const SPOKEN_ACTIONS = [
  { name: 'increment', label: 'Next hue', hueSteps: 1, satSteps: 0 },
  { name: 'decrement', label: 'Previous hue', hueSteps: -1, satSteps: 0 },
  { name: 'deeper', label: 'Deeper', hueSteps: 0, satSteps: 1 },
  { name: 'paler', label: 'Paler', hueSteps: 0, satSteps: -1 },
];

type Props = Readonly<{
  colour: Colour;
  finger: SharedValue<Colour | null>;
  onChange: (colour: Colour) => void;
}>;

export function ColourWheel({ colour, finger, onChange }: Props) {
  const { hue, sat } = colour;
  const track = useAnimatedStyle(() => ({
    transform: [{ rotate: `${finger.get()?.hue ?? hue}deg` }, { translateX: WHEEL_RADIUS / 2 }],
  }));
  const thumb = useAnimatedStyle(() => {
    const shown = finger.get() ?? { hue, sat };
    const { x, y } = offsetOf(shown);
    return { backgroundColor: toCss(shown), transform: [{ translateX: x }, { translateY: y }] };
  });
  const drag = useWheelDrag(finger, onChange);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives `role="slider"` no trait.
        accessibilityRole="adjustable"
        aria-label="Colour wheel"
        aria-valuemin={0}
        aria-valuemax={359}
        aria-valuenow={hue}
        aria-valuetext={`${describeColour(colour)}, hue ${hue}, saturation ${sat} %`}
        accessibilityActions={SPOKEN_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = SPOKEN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
          if (action) onChange(stepColour(colour, action.hueSteps, action.satSteps));
        }}
        style={styles.wheel}
      >
        <WheelDisc />
        <Animated.View style={[styles.track, track]}>
          <LinearGradient
            colors={SATURATION_TRACK}
            start={[0, 0]}
            end={[1, 0]}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View style={[styles.thumb, thumb]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { ...circle(2 * REACH), margin: -THUMB_SIZE / 2, alignSelf: 'center' },
  track: { position: 'absolute', width: WHEEL_RADIUS, height: 6, borderRadius: 3, overflow: 'hidden' },
  thumb: {
    ...circle(THUMB_SIZE),
    position: 'absolute',
    borderWidth: 3,
    borderColor: NIGHT.shine,
    boxShadow: FLOATING_SHADOW,
  },
});
