import { createContext, use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { entriesOf, type LightEntry } from '../domain/entry';
import type { Group } from '../domain/groups';
import type { HouseState } from '../store/House';
import type { HouseView } from '../store/houseView';

export const HouseContext = createContext<HouseView | null>(null);

export function useHouse(): HouseView {
  const house = use(HouseContext);
  if (!house) throw new Error('There is no HouseContext above this component');
  return house;
}

/** Compares shallowly, so a selector may build a flat array or object. */
export function useHouseState<T>(select: (state: HouseState) => T): T {
  const { subscribe, getState } = useHouse().store;
  const selectStably = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectStably(getState()));
}

export const useLight = (lightId: string): LightEntry | undefined =>
  useHouseState(({ lights }) => lights[lightId]);

export const useLights = (lightIds: readonly string[]): LightEntry[] =>
  useHouseState(({ lights }) => entriesOf(lights, lightIds));

export const useGroup = (groupId: string | undefined): Group | undefined =>
  useHouseState(({ groups }) => groups.find(({ id }) => id === groupId));
