import type { Edit } from '../domain/edits';
import { entriesOf, stateOf } from '../domain/entry';
import { dealRhythms, groupLook, refuseMembers, type Group } from '../domain/groups';
import { lookOf } from '../domain/light';
import { refuseName, tidyName } from '../domain/names';
import { commit, nextCreatedAt, replaced, withoutId, type Edits } from './changes';
import { takenNames, type GroupActions } from './House';
import type { HouseContext } from './HouseContext';

/** Each member's offset and seed, with whatever else it should get in the same write. */
export function rhythmEdits(
  { mode, lightIds }: Group,
  random: () => number,
  also: (lightId: string) => Edit = () => ({}),
): Edits {
  const rhythms = dealRhythms(mode, lightIds.length, random);
  return lightIds.map((id, index) => [id, { ...rhythms[index], ...also(id) }]);
}

const sameOrder = (a: readonly string[], b: readonly string[]) => a.join() === b.join();

export function createGroupActions(context: HouseContext): GroupActions {
  const { store, clock, random, newId, isDemo } = context;
  const groupOf = (groupId: string | null) => store.getState().groups.find(({ id }) => id === groupId);
  const presentLook = (group: Group) =>
    lookOf(groupLook(group, entriesOf(store.getState().lights, group.lightIds).map(stateOf)));

  function put(group: Group, edits: Edits) {
    const { groups } = store.getState();
    commit(context, edits, {
      groups: groupOf(group.id) ? replaced(groups, group.id, group) : [...groups, group],
    });
  }

  return {
    saveGroup(draft) {
      const state = store.getState();
      const entries = entriesOf(state.lights, [...new Set(draft.lightIds)]);
      const name = refuseName(draft.name, takenNames(state, draft.id));
      const members = refuseMembers(
        entries.map(({ light }) => light),
        draft,
        state.groups,
      );
      const [first] = entries.map(stateOf);
      if (name || members || !first) return { saved: false, name, members };

      const before: Group = groupOf(draft.id) ?? {
        ...lookOf(first),
        id: newId(),
        name: draft.name,
        lightIds: [],
        mode: 'free',
        on: first.on,
        createdAt: nextCreatedAt(state.groups, clock.now()),
        isDemo,
      };
      const look = presentLook(before);
      const group = {
        ...before,
        ...look,
        name: tidyName(draft.name),
        lightIds: entries.map(({ light }) => light.id),
      };
      const welcome = (id: string) => (before.lightIds.includes(id) ? {} : look);
      put(group, sameOrder(before.lightIds, group.lightIds) ? [] : rhythmEdits(group, random, welcome));
      return { saved: true, groupId: group.id };
    },

    deleteGroup: (groupId) => commit(context, [], { groups: withoutId(store.getState().groups, groupId) }),

    editGroup(groupId, edit) {
      const group = groupOf(groupId);
      if (!group) return;
      const command = { ...lookOf({ ...presentLook(group), ...edit }), on: edit.on ?? group.on };
      put(
        { ...group, ...command },
        group.lightIds.map((id) => [id, edit]),
      );
    },

    setGroupMode(groupId, mode) {
      const before = groupOf(groupId);
      if (!before) return;
      const group = { ...before, mode };
      const { effect } = presentLook(group);
      put(
        group,
        mode === before.mode
          ? group.lightIds.map((id) => [id, { effect }])
          : rhythmEdits(group, random, () => ({ effect })),
      );
    },

    reorderGroup(groupId, lightIds) {
      const before = groupOf(groupId);
      if (!before || sameOrder(before.lightIds, lightIds)) return;
      // A drag may end after the members have changed.
      if (!sameOrder([...before.lightIds].sort(), [...lightIds].sort())) return;
      const group = { ...before, lightIds };
      put(group, rhythmEdits(group, random));
    },
  };
}
