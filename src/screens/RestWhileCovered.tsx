import { useNavigation } from '@react-navigation/native';
import { createNanoEvents } from 'nanoevents';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { HouseContext, useHouse } from '../hooks/useHouse';

const LULL_MS = 400;

/** A covered screen renders only in a lull: not during a tap above it, yet before a swipe back shows it. */
export function RestWhileCovered({ children }: PropsWithChildren) {
  const house = useHouse();
  const navigation = useNavigation();
  const [events] = useState(createNanoEvents<{ change: () => void }>);

  useEffect(() => {
    let lull: ReturnType<typeof setTimeout> | undefined;
    const catchUp = () => events.emit('change');
    const stops = [
      () => clearTimeout(lull),
      navigation.addListener('focus', catchUp),
      house.store.subscribe(() => {
        clearTimeout(lull);
        if (navigation.isFocused()) catchUp();
        else lull = setTimeout(catchUp, LULL_MS);
      }),
    ];
    // The screen's own effects have run before this one, and may have changed the house.
    catchUp();
    return () => stops.forEach((stop) => stop());
  }, [house, navigation, events]);

  const view = useMemo(
    () => ({
      ...house,
      store: { ...house.store, subscribe: (listener: () => void) => events.on('change', listener) },
    }),
    [house, events],
  );
  return <HouseContext value={view}>{children}</HouseContext>;
}
