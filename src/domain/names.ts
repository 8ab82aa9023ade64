import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 24;

const ROOMS = [
  'Living room',
  'Kitchen',
  'Bedroom',
  'Hall',
  'Study',
  'Porch',
  'Dining room',
  'Landing',
  'Attic',
  'Guest room',
  'Bathroom',
  'Conservatory',
];

// What pasting leaves behind. Joiners and variation selectors stay: emoji and some scripts need them.
const STRAY_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SHAPING_MARKS = /\u200c|\u200d|\ufe0e|\ufe0f/g;

/** A name as it is saved. */
export const tidyName = (typed: string): string =>
  typed.replace(STRAY_MARKS, '').replace(/\s+/g, ' ').trim().normalize('NFC');

/** Length as a person counts it: a flag or an accented letter is one. */
export const nameLength = (typed: string): number => countGraphemes(tidyName(typed));

// Upper case last, so that "ß" meets "ss". Phone keyboards differ in the apostrophe that they type.
const comparable = (name: string) =>
  tidyName(name.replace(SHAPING_MARKS, '').normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .toUpperCase();

/** Why a name cannot be saved, or null if it can. */
export function refuseName(typed: string, taken: readonly string[]): string | null {
  const key = comparable(typed);
  if (key === '') return 'Enter a name.';
  if (nameLength(typed) > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  const clash = taken.find((name) => comparable(name) === key);
  return clash === undefined ? null : `“${clash}” is already taken. Choose another name.`;
}

/** Free names for a new light: rooms first, then numbered windows. */
export function suggestNames(taken: readonly string[], count: number): string[] {
  const takenKeys = new Set(taken.map(comparable));
  const windows = Array.from({ length: taken.length + count }, (_, index) => `Window ${index + 1}`);
  return [...ROOMS, ...windows].filter((name) => !takenKeys.has(comparable(name))).slice(0, count);
}
