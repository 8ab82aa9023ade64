import { sameColour } from './colour';
import { lookOf, type GroupMode, type Light, type Look, type Rhythm } from './light';

export const MIN_GROUP_SIZE = 2;
export const MAX_GROUP_SIZE = 12;
const SEED_COUNT = 65_536;

/** The look and `on` record the group's last command. What it shows comes from its members. */
export type Group = Look &
  Readonly<{
    id: string;
    name: string;
    lightIds: readonly string[];
    mode: GroupMode;
    on: boolean;
    createdAt: string;
    isDemo: boolean;
  }>;

export type GroupLook = Look &
  Readonly<{ mixed: boolean; mixedColour: boolean; mixedBrightness: boolean; mixedEffect: boolean }>;

/** What the members share, and the last command wherever they differ. */
export function groupLook(lastCommand: Look, members: readonly Look[]): GroupLook {
  const shared = lookOf(members[0] ?? lastCommand);
  const mixedColour = members.some((member) => !sameColour(member, shared));
  const mixedBrightness = members.some((member) => member.brightness !== shared.brightness);
  const mixedEffect = members.some((member) => member.effect !== shared.effect);
  return {
    ...shared,
    ...(mixedColour && { hue: lastCommand.hue, sat: lastCommand.sat }),
    ...(mixedBrightness && { brightness: lastCommand.brightness }),
    ...(mixedEffect && { effect: lastCommand.effect }),
    mixed: mixedColour || mixedBrightness || mixedEffect,
    mixedColour,
    mixedBrightness,
    mixedEffect,
  };
}

/** One rhythm for each member, in order. `random` gives 0 ≤ n < 1. */
export function dealRhythms(mode: GroupMode, count: number, random: () => number): Rhythm[] {
  const dealt = new Set<number>();
  const freshSeed = () => {
    let seed = Math.floor(random() * SEED_COUNT);
    while (dealt.has(seed)) seed = (seed + 1) % SEED_COUNT;
    dealt.add(seed);
    return seed;
  };
  const flowSeed = freshSeed();
  return Array.from({ length: count }, (_, index) =>
    mode === 'flow'
      ? { mode, phaseOffset: Math.floor((index * 1000) / count), seed: flowSeed }
      : { mode, phaseOffset: 0, seed: freshSeed() },
  );
}

/** A group as the editor holds it. A new one has no id yet. */
export type GroupDraft = Readonly<{ id: string | null; name: string; lightIds: readonly string[] }>;

const GROUP_FULL = `A group holds up to ${MAX_GROUP_SIZE} lights.`;

const otherGroupOf = (light: Light, draft: GroupDraft, groups: readonly Group[]) =>
  groups.find(({ id }) => id === light.groupId && id !== draft.id);

/** Why the editor cannot tick this light, or null if it can. */
export function refuseJoining(light: Light, draft: GroupDraft, groups: readonly Group[]): string | null {
  const other = otherGroupOf(light, draft, groups);
  if (other) return `Already in ${other.name}`;
  return draft.lightIds.length >= MAX_GROUP_SIZE && !draft.lightIds.includes(light.id) ? GROUP_FULL : null;
}

/** Why these lights cannot be saved as the group, or null if they can. */
export function refuseMembers(
  members: readonly Light[],
  draft: GroupDraft,
  groups: readonly Group[],
): string | null {
  if (members.length < MIN_GROUP_SIZE) return `Choose at least ${MIN_GROUP_SIZE} lights.`;
  if (members.length > MAX_GROUP_SIZE) return GROUP_FULL;
  for (const light of members) {
    const other = otherGroupOf(light, draft, groups);
    if (other) return `${light.name} is already in ${other.name}.`;
  }
  return null;
}
