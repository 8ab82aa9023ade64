import { createNanoEvents } from 'nanoevents';
import type { Cancel } from '../services/phone/clock';
import type { House, HouseState } from './House';

/** A house as the screens see it. */
export type HouseView = Omit<House, 'store'> &
  Readonly<{
    store: Readonly<{ getState: () => HouseState; subscribe: (listener: () => void) => Cancel }>;
    /** While a finger is on the wheel, edits flow but screens hold still: nothing renders or shifts under it. */
    holdStill: (held: boolean) => void;
  }>;

export function viewOf({ store, actions, simulation }: House): HouseView {
  const events = createNanoEvents<{ release: () => void }>();
  let held: HouseState | null = null;
  return {
    actions,
    simulation,
    store: {
      getState: () => held ?? store.getState(),
      subscribe(listener) {
        const stops = [events.on('release', listener), store.subscribe(() => held ?? listener())];
        return () => stops.forEach((stop) => stop());
      },
    },
    holdStill(isHeld) {
      held = isHeld ? (held ?? store.getState()) : null;
      if (!isHeld) events.emit('release');
    },
  };
}
