import { fromRgb } from '../../src/domain/colour';
import { BRIGHTNESS_LEVELS, EFFECTS } from '../../src/domain/light';

const ROOMS = [
  'Kitchen',
  'Hall',
  'Study',
  'Attic',
  'Porch',
  'Bedroom',
  'Landing',
  'Pantry',
  'Nursery',
  'Garage',
  'Snug',
  'Loft',
];

const nameOf = (index: number) => ROOMS[index] ?? `Window ${index + 1}`;

export const record = (data: unknown, version = 1) => JSON.stringify({ version, data });

const createdAt = (index: number) => new Date(Date.UTC(2026, 11, 1) + index).toISOString();

/** Storage as it is once these lab lights have been added, the first `grouped` of them in "Street side". */
export function storedRecords(lights, { grouped = 0, mode = 'free', favourites = 0, name = nameOf } = {}) {
  const looks = lights.map(({ rgb, brightness, effect }) => ({
    ...fromRgb(rgb),
    brightness: BRIGHTNESS_LEVELS[brightness],
    effect: EFFECTS[effect],
  }));
  const records = { 'glowsill/settings': record({ demoMode: false, onboarded: true, theme: 'system' }) };
  const put = (kind, id, data) => (records[`glowsill/real/${kind}/${id}`] = record(data));

  lights.forEach(({ bleId, serial, firmware, hwRev, on, summerMode, phaseOffset, seed }, index) => {
    const id = `light-${index}`;
    const groupId = index < grouped ? 'group' : null;
    put('light', id, {
      light: {
        id,
        bleId,
        name: name(index),
        serial,
        firmware,
        hwRev,
        groupId,
        lastSeen: null,
        createdAt: createdAt(index),
        isDemo: false,
      },
      reported: { ...looks[index], on, summerMode, mode: 'free', phaseOffset, seed },
      pending: { edit: {}, touchedAt: {} },
      energy: null,
    });
  });
  if (grouped > 0) {
    const lightIds = lights.slice(0, grouped).map((_, index) => `light-${index}`);
    put('group', 'group', {
      ...looks[0],
      id: 'group',
      name: 'Street side',
      lightIds,
      mode,
      on: true,
      createdAt: createdAt(0),
      isDemo: false,
    });
  }
  for (let index = 0; index < favourites; index += 1) {
    put('favourite', `favourite-${index}`, {
      id: `favourite-${index}`,
      hue: (28 + index * 53) % 360,
      sat: 85,
      createdAt: createdAt(index),
    });
  }
  return records;
}
