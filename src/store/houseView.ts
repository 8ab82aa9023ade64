import { createNanoEvents } from 'nanoevents';
import type { StoreApi } from 'zustand/vanilla';
import type { House, HouseState } from './House';

/** A house as the screens see it. */
export type HouseView = Omit<House, 'store'> &
  Readonly<{
    store: Omit<StoreApi<HouseState>, 'setState'>;
    /** While a finger is on the wheel, edits flow but screens hold still: nothing renders or shifts under it. */
    holdStill: (held: boolean) => void;
  }>;

export function viewOf({ store, actions, simulation }: House): HouseView {
  const events = createNanoEvents<{ release: (state: HouseState, held: HouseState) => void }>();
  let held: HouseState | null = null;
  return {
    actions,
    simulation,
    store: {
      getInitialState: store.getInitialState,
      getState: () => held ?? store.getState(),
      subscribe(listener) {
        const stops = [
          events.on('release', listener),
          store.subscribe((...change) => held ?? listener(...change)),
        ];
        return () => stops.forEach((stop) => stop());
      },
    },
    holdStill(isHeld) {
      const before = held;
      held = isHeld ? (before ?? store.getState()) : null;
      if (before && !isHeld) events.emit('release', store.getState(), before);
    },
  };
}
