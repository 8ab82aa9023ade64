/** Why a light wants a link, the strongest reason first. */
const NEEDS = ['firmware', 'errand', 'edits', 'refresh', 'screen', 'spare'] as const;

export type Need = (typeof NEEDS)[number];

/**
 * The phone connects one light at a time, so a second in line keeps it busy. A longer line would
 * give up links early, and make a fresh edit wait behind it.
 */
const MAX_DIALLING = 2;

export type Candidate = Readonly<{
  bleId: string;
  need: Need;
  link: 'up' | 'dialling' | 'none';
  failures: number;
  heardAt: number;
}>;

const LINK_ORDER = { up: 0, dialling: 1, none: 2 };

const byClaim = (a: Candidate, b: Candidate) =>
  NEEDS.indexOf(a.need) - NEEDS.indexOf(b.need) ||
  LINK_ORDER[a.link] - LINK_ORDER[b.link] ||
  a.failures - b.failures ||
  b.heardAt - a.heardAt;

/** Whether someone is waiting for this need to be met. */
export const isUrgent = (need: Need | null): boolean =>
  need !== null && need !== 'screen' && need !== 'spare';

/** Chooses which lights hold a link, from those that hold one or can be heard. */
export function chooseLinks(candidates: readonly Candidate[], limit: number): Set<string> {
  const chosen = new Set<string>();
  let dialsLeft = MAX_DIALLING - candidates.filter(({ link }) => link === 'dialling').length;
  for (const { bleId, link } of [...candidates].sort(byClaim)) {
    if (chosen.size >= limit) break;
    if (link !== 'none' || dialsLeft-- > 0) chosen.add(bleId);
  }
  return chosen;
}
