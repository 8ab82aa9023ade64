import { HOUR_MS } from './energy';
import type { LightSettings } from './light';

/** The fields that the user touched, and no others. */
export type Edit = Partial<LightSettings>;
type Field = keyof LightSettings;

/** Edits that the light has not acknowledged. A field's time rises with every touch, so it is also its revision. */
export type Pending = Readonly<{ edit: Edit; touchedAt: Readonly<Partial<Record<Field, number>>> }>;

export const NOTHING_PENDING: Pending = { edit: {}, touchedAt: {} };

/** Long enough to cover one night, too short for last night's "off" to darken the next. */
const SUMMER_POWER_LAPSE_MS = 12 * HOUR_MS;
const RHYTHM_FIELDS: readonly Field[] = ['mode', 'phaseOffset', 'seed'];

const fieldsOf = (edit: Edit) => Object.keys(edit) as Field[];

function without(pending: Pending, isDropped: (field: Field) => boolean): Pending {
  const dropped = fieldsOf(pending.edit).filter(isDropped);
  if (dropped.length === 0) return pending;
  const edit = { ...pending.edit };
  const touchedAt = { ...pending.touchedAt };
  for (const field of dropped) {
    delete edit[field];
    delete touchedAt[field];
  }
  return { edit, touchedAt };
}

export const hasEdits = (pending: Pending): boolean => fieldsOf(pending.edit).length > 0;

export function addEdit(pending: Pending, edit: Edit, reported: LightSettings, now: number): Pending {
  const startsSummerMode = edit.summerMode === true && !(pending.edit.summerMode ?? reported.summerMode);
  const kept = without(pending, (field) => field === 'on' && startsSummerMode);
  const touchedAt = { ...kept.touchedAt };
  const stamp = Math.max(now, ...Object.values(pending.touchedAt).map((time) => time + 1));
  for (const field of fieldsOf(edit)) touchedAt[field] = stamp;
  return { edit: { ...kept.edit, ...edit }, touchedAt };
}

/** Clears what an acknowledged write carried. A field touched again meanwhile stays. */
export const acknowledge = (pending: Pending, sent: Pending): Pending =>
  without(
    pending,
    (field) => pending.touchedAt[field] === sent.touchedAt[field] && pending.edit[field] === sent.edit[field],
  );

/** A group's offset and seed stay: without them the other members would be out of step. */
export const discardEdits = (pending: Pending): Pending =>
  without(pending, (field) => !RHYTHM_FIELDS.includes(field));

export const canDiscard = (pending: Pending): boolean => discardEdits(pending) !== pending;

/** When an unsent power edit stops applying. Only those to a Summer Mode light ever do. */
export function lapsesAt({ edit, touchedAt }: Pending, reported: LightSettings): number {
  const isSummer = edit.summerMode ?? reported.summerMode;
  return isSummer && touchedAt.on !== undefined ? touchedAt.on + SUMMER_POWER_LAPSE_MS : Infinity;
}

export const dropLapsed = (pending: Pending, reported: LightSettings, now: number): Pending =>
  without(pending, (field) => field === 'on' && now >= lapsesAt(pending, reported));
