import { memo } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Colour } from '../../domain/colour';
import { effectLevel } from '../../domain/effects';
import type { Look, Rhythm } from '../../domain/light';
import { EffectMotion } from './EffectMotion';
import { glowStyle, paneStyle, strengthOf } from './glow';
import { WindowFrame } from './WindowFrame';

type Props = Look &
  Rhythm &
  Readonly<{
    size: number;
    time: SharedValue<number>;
    /** The colour under the user's finger, which leads the stored one. */
    finger?: SharedValue<Colour | null>;
  }>;

/** A window that plays its effect on the UI thread, in step with the real light. */
export const LiveWindow = memo(function LiveWindow({
  hue,
  sat,
  brightness,
  effect,
  mode,
  phaseOffset,
  seed,
  size,
  time,
  finger,
}: Props) {
  const rhythm = { mode, phaseOffset, seed };
  const strength = strengthOf(brightness);
  const tint = useAnimatedStyle(() => glowStyle(finger?.get() ?? { hue, sat }, size));
  const pulse = useAnimatedStyle(() => ({
    opacity: strength * effectLevel(effect, time.get(), rhythm) ** 0.7,
  }));
  return (
    <WindowFrame size={size}>
      <Animated.View style={[paneStyle(size), tint, pulse]} />
      {effect !== 'solid' && (
        <EffectMotion key={effect} effect={effect} rhythm={rhythm} size={size} time={time} />
      )}
    </WindowFrame>
  );
});
