import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { cyclePosition, effectLevel, STREAK_SHARE } from '../../domain/effects';
import type { Effect, Rhythm } from '../../domain/light';
import { NIGHT } from '../../theme/art';
import { paneStyle } from './glow';
import { GLASS, WINDOW_BOX } from './shape';

type MovingEffect = Exclude<Effect, 'solid'>;

/** Drawn over the pane, in its units. Water is two panes wide, so that it can roll without a seam. */
const SHAPES: Readonly<
  Record<MovingEffect, { panes: number; fill: string; opacity: number; paths: readonly string[] }>
> = {
  candle: {
    panes: 1,
    fill: NIGHT.flame,
    opacity: 0.6,
    paths: ['M30 40c3 9 11 15 11 25a11 11 0 0 1-22 0c0-10 8-16 11-25z'],
  },
  flame: {
    panes: 1,
    fill: NIGHT.flame,
    opacity: 0.36,
    paths: [
      'M2 82C-2 64 10 56 9 38c6 5 9 11 10 17C20 38 32 30 29 10c12 11 15 27 13 42 4-4 7-10 8-18 7 14 11 32 8 48z',
      'M15 82c-3-12 5-17 5-26 4 3 5 6 6 9 1-10 7-15 6-27 9 10 16 28 13 44z',
    ],
  },
  water: {
    panes: 2,
    fill: NIGHT.shine,
    opacity: 0.2,
    paths: [
      'M0 26q15-10 30 0t30 0 30 0 30 0v56H0z',
      'M0 48q15 10 30 0t30 0 30 0 30 0v34H0z',
      'M0 66q7.5-6 15 0t15 0 15 0 15 0 15 0 15 0 15 0 15 0v16H0z',
    ],
  },
  shootingStar: {
    panes: 1,
    fill: NIGHT.shine,
    opacity: 0.95,
    paths: ['M2 6l38 24-3 4z', 'M39 23l2.5 6.5 6.5 2.5-6.5 2.5-2.5 6.5-2.5-6.5-6.5-2.5 6.5-2.5z'],
  },
};

type Props = Readonly<{ effect: MovingEffect; rhythm: Rhythm; size: number; time: SharedValue<number> }>;

/** What tells the effects apart at a glance: a flicker, tongues of flame, waves or a streak. */
export function EffectMotion({ effect, rhythm, size, time }: Props) {
  const { panes, fill, opacity, paths } = SHAPES[effect];
  const unit = size / WINDOW_BOX;
  const [width, height] = [GLASS.width * unit, GLASS.height * unit];

  const motion = useAnimatedStyle(() => {
    const position = cyclePosition(time.get(), rhythm);
    const level = effectLevel(effect, time.get(), rhythm);
    if (effect === 'water')
      return { opacity: 0.4 + 0.6 * level, transform: [{ translateX: -((position * 2) % 1) * width }] };
    if (effect === 'shootingStar') {
      const flown = Math.min(1, position / STREAK_SHARE);
      const shift = (flown * 1.2 - 0.65) * width;
      return { opacity: 1 - flown ** 4, transform: [{ translateX: shift }, { translateY: shift * 0.7 }] };
    }
    const sway = Math.sin(position * 10 * Math.PI) * 4;
    return {
      opacity: level,
      transform: [
        { rotate: `${sway}deg` },
        { scaleY: effect === 'flame' ? level * 1.25 - 0.1 : 0.7 + level * 0.35 },
      ],
    };
  });

  return (
    <View style={[paneStyle(size), styles.pane]}>
      <Animated.View style={[styles.shape, { width: width * panes, height }, motion]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GLASS.width * panes} ${GLASS.height}`}>
          {paths.map((path) => (
            <Path key={path} d={path} fill={fill} fillOpacity={opacity} />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ pane: { overflow: 'hidden' }, shape: { transformOrigin: 'bottom' } });
