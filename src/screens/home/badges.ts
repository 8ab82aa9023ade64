import type { BadgeProps } from '../../components/Badge';
import { hasFault, isPaused, stateOf, waitOf, type LightEntry } from '../../domain/entry';
import { PAUSED_LABEL, SUMMER_MODE_LABEL } from '../../domain/labels';

type Condition = BadgeProps & Readonly<{ holds: (entry: LightEntry) => boolean; counted: string }>;

export const UNSENT: readonly Condition[] = [
  { label: 'sending', counted: 'sending', holds: (entry) => waitOf(entry) === 'sending' },
  { label: 'pending', counted: 'pending', tone: 'warning', holds: (entry) => waitOf(entry) === 'pending' },
];

export const BEHAVIOURS: readonly Condition[] = [
  {
    label: SUMMER_MODE_LABEL,
    counted: 'in Summer Mode',
    icon: 'moon',
    holds: (entry) => stateOf(entry).summerMode,
  },
  { label: PAUSED_LABEL, counted: 'paused', tone: 'warning', holds: isPaused },
  {
    label: 'Fault, tap for help',
    counted: 'with a fault',
    tone: 'warning',
    icon: 'warning',
    holds: hasFault,
  },
];

/** A light's badge names its condition, and a group's counts the members that are in it. */
export const badgesOf = (conditions: readonly Condition[], entries: readonly LightEntry[]): BadgeProps[] =>
  conditions.flatMap(({ holds, counted, label, ...look }) => {
    const count = entries.filter(holds).length;
    return count === 0 ? [] : { ...look, label: entries.length === 1 ? label : `${count} ${counted}` };
  });
