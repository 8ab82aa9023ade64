import { shallow } from 'zustand/vanilla/shallow';
import { addEdit, type Edit } from '../domain/edits';
import type { LightEntries, LightEntry } from '../domain/entry';
import type { Group } from '../domain/groups';
import type { HouseState } from './House';
import type { HouseContext } from './HouseContext';

/** Entries that come out the same keep their identity, so that their cards do not render again. */
function mapLights(
  lights: LightEntries,
  change: (entry: LightEntry) => Partial<LightEntry> | undefined,
): LightEntries {
  const changed = Object.values(lights).flatMap((entry) => {
    const next = { ...entry, ...change(entry) };
    return shallow(next, entry) ? [] : [[entry.light.id, next] as const];
  });
  return changed.length > 0 ? { ...lights, ...Object.fromEntries(changed) } : lights;
}

export function changeLights(
  store: HouseContext['store'],
  changes: Readonly<Record<string, Partial<LightEntry>>>,
): void {
  const lights = mapLights(store.getState().lights, ({ light }) => changes[light.id]);
  if (lights !== store.getState().lights) store.setState({ lights });
}

/** The one place that sets `groupId`, which mirrors the groups' own lists. */
export const withMembership = (lights: LightEntries, groups: readonly Group[]): LightEntries =>
  mapLights(lights, ({ light }) => {
    const groupId = groups.find(({ lightIds }) => lightIds.includes(light.id))?.id ?? null;
    return groupId === light.groupId ? undefined : { light: { ...light, groupId } };
  });

export type Edits = readonly (readonly [lightId: string, edit: Edit])[];

/** The path of every edit: for one light, a group, a scene or the house. `alongside` lands in the same change. */
export function commit(
  { store, sync, clock }: HouseContext,
  edits: Edits,
  alongside: Partial<HouseState> = {},
): void {
  const { lights, groups } = { ...store.getState(), ...alongside };
  const byLight = new Map(edits);
  sync.noteEdit([...byLight.keys()]);
  store.setState({
    ...alongside,
    lights: mapLights(withMembership(lights, groups), ({ light, pending, reported }) => {
      const edit = byLight.get(light.id);
      return edit && { pending: addEdit(pending, edit, reported, clock.now()) };
    }),
  });
}

export const replaced = <T extends { id: string }>(
  items: readonly T[],
  id: string,
  change: Partial<T>,
): T[] => items.map((item) => (item.id === id ? { ...item, ...change } : item));

export const withoutId = <T extends { id: string }>(items: readonly T[], id: string): T[] =>
  items.filter((item) => item.id !== id);

export const byAge = (a: { createdAt: string }, b: { createdAt: string }): number =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt);

/** Later than that of every sibling, since records load in this order. */
export const nextCreatedAt = (siblings: readonly { createdAt: string }[], now: number): string =>
  new Date(Math.max(now, ...siblings.map(({ createdAt }) => Date.parse(createdAt) + 1))).toISOString();
