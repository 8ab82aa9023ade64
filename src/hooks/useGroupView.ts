import { stateOf } from '../domain/entry';
import { groupLook } from '../domain/groups';
import { summarise } from '../domain/summary';
import { useGroup, useHouse, useLights } from './useHouse';

/** A group, with all that is derived from its members. Null once it is deleted. */
export function useGroupView(groupId: string) {
  const { actions } = useHouse();
  const group = useGroup(groupId);
  const members = useLights(group?.lightIds ?? []);
  if (!group) return null;
  const summary = summarise(members);
  return {
    group,
    members,
    summary,
    look: groupLook(group, members.map(stateOf)),
    power: {
      name: group.name,
      on: summary.on > 0,
      onChange: (on: boolean) => actions.editGroup(groupId, { on }),
    },
  };
}
