import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

/** The time of day, frame by frame on the UI thread: the same clock that the lights play by. */
export function useAnimationTime(playing: boolean): SharedValue<number> {
  const time = useSharedValue(0);
  const tick = useCallback(() => {
    'worklet';
    time.set(Date.now());
  }, [time]);
  const frames = useFrameCallback(tick, false);
  const active = !useReducedMotion() && playing;
  useEffect(() => frames.setActive(active), [frames, active]);
  return time;
}
