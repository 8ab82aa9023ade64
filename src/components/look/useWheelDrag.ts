import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Colour } from '../../domain/colour';
import { useHouse } from '../../hooks/useHouse';
import { colourAt, isOnWheel } from './wheelGeometry';

/** Tracks a finger on the UI thread, and hands each new colour on. `onChange` must be stable. */
export function useWheelDrag(
  finger: SharedValue<Colour | null>,
  onChange: (colour: Colour) => void,
): PanGesture {
  const { holdStill } = useHouse();
  const [lifts, setLifts] = useState(0);
  const lift = useCallback(() => {
    holdStill(false);
    setLifts((count) => count + 1);
  }, [holdStill]);

  // Queued behind the styles of the render that has the last colour, or the thumb would flick back.
  useEffect(() => scheduleOnUI(() => finger.set(null)), [finger, lifts]);
  useEffect(() => () => holdStill(false), [holdStill]);

  return useMemo(() => {
    const follow = ({ x, y }: { x: number; y: number }) => {
      'worklet';
      const [colour, last] = [colourAt(x, y), finger.get()];
      if (colour.hue === last?.hue && colour.sat === last.sat) return;
      finger.set(colour);
      scheduleOnRN(onChange, colour);
    };
    // With no distance to travel first, the wheel claims the touch before the page can scroll.
    return Gesture.Pan()
      .withTestId('wheel')
      .minDistance(0)
      .maxPointers(1)
      .onTouchesDown(({ allTouches: [touch] }, gesture) => {
        if (touch && !isOnWheel(touch.x, touch.y)) gesture.fail();
      })
      .onBegin((touch) => {
        if (!isOnWheel(touch.x, touch.y)) return;
        scheduleOnRN(holdStill, true);
        follow(touch);
      })
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(() => scheduleOnRN(lift));
  }, [finger, onChange, holdStill, lift]);
}
