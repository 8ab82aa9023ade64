import type { LightEntry } from '../domain/entry';
import { MIN_GROUP_SIZE, type Group } from '../domain/groups';
import type { Archive } from '../services/storage/Archive';
import {
  favouriteSchema,
  groupSchema,
  historySchema,
  lightSchema,
  sceneSchema,
  type LightRecord,
} from '../services/storage/schemas';
import { byAge, withMembership } from './changes';
import type { HouseState } from './House';

type Records = Pick<HouseState, 'lights' | 'groups' | 'favourites' | 'scenes' | 'history'>;

/** Leaves out members that failed to load. The stored groups stay as they are until the user changes them. */
function usableGroups(groups: readonly Group[], lightIds: readonly string[]): Group[] {
  const free = new Set(lightIds);
  return groups
    .map((group) => ({ ...group, lightIds: group.lightIds.filter((id) => lightIds.includes(id)) }))
    .filter(
      (group) => group.lightIds.length >= MIN_GROUP_SIZE && group.lightIds.every((id) => free.delete(id)),
    );
}

export async function loadRecords(archive: Archive, prefix: string): Promise<Records> {
  const [lightRecords, storedGroups, favourites, scenes, histories] = await Promise.all([
    archive.load(`${prefix}light/`, lightSchema),
    archive.load(`${prefix}group/`, groupSchema),
    archive.load(`${prefix}favourite/`, favouriteSchema),
    archive.load(`${prefix}scene/`, sceneSchema),
    archive.load(`${prefix}history/`, historySchema),
  ]);
  const lights = Object.fromEntries(
    lightRecords
      .sort((a, b) => byAge(a.light, b.light))
      .map((record): [string, LightEntry] => [record.light.id, { ...record, connection: 'connecting' }]),
  );
  const groups = usableGroups(storedGroups.sort(byAge), Object.keys(lights));
  return {
    lights: withMembership(lights, groups),
    groups,
    favourites: favourites.sort(byAge),
    scenes: scenes.sort(byAge),
    history: Object.fromEntries(histories.map(({ lightId, hours }) => [lightId, hours])),
  };
}

/** A new energy reading alone is not worth a write, unless it changes what a card shows. */
const isSameOnDisk = (a: LightEntry, b: LightEntry) =>
  a.light === b.light &&
  a.reported === b.reported &&
  a.pending === b.pending &&
  a.energy?.batteryPct === b.energy?.batteryPct &&
  a.energy?.status === b.energy?.status;

const byId = <T extends { id: string }>(items: readonly T[]) =>
  Object.fromEntries(items.map((item) => [item.id, item]));

/** Saves the records that differ between two states. */
export function saveRecords(archive: Archive, prefix: string, next: Records, previous: Records): void {
  function save<T>(
    kind: string,
    itemsOf: (records: Records) => Readonly<Record<string, T>>,
    toRecord: (item: T, id: string) => unknown = (item) => item,
    isSame: (a: T, b: T) => boolean = Object.is,
  ) {
    const [items, earlier] = [itemsOf(next), itemsOf(previous)];
    for (const [id, item] of Object.entries(items)) {
      const before = earlier[id];
      if (before === undefined || !isSame(item, before))
        archive.put(`${prefix}${kind}/${id}`, toRecord(item, id));
    }
    for (const id of Object.keys(earlier)) if (!(id in items)) archive.remove(`${prefix}${kind}/${id}`);
  }

  save(
    'light',
    ({ lights }) => lights,
    ({ connection: _, ...record }): LightRecord => record,
    isSameOnDisk,
  );
  save('group', ({ groups }) => byId(groups));
  save('favourite', ({ favourites }) => byId(favourites));
  save('scene', ({ scenes }) => byId(scenes));
  save(
    'history',
    ({ history }) => history,
    (hours, lightId) => ({ lightId, hours }),
  );
}
