import { z } from 'zod';
import { systemClock } from '../../src/services/phone/clock';
import { PHONE_MODELS } from '../radio/phoneModels';
import { newLight } from '../simulator/newLight';
import { Street } from '../simulator/Street';
import { keepStreet, recallStreet } from '../simulator/streetMemory';
import { pickFile } from './browserFiles';
import { Lab } from './Lab';

/** Outside the app's own prefix: the lights outlive "Clear all data", as real ones do. */
const STREET_KEY = 'lab/street';

const count = z.coerce.number().int();
const optionsSchema = z.object({
  nearby: count.min(0).max(200).default(5),
  phone: z.enum(['android', 'ios']).default('android'),
  // These two hold the app back, for the benchmarks to compare against.
  appLinks: count.min(1).optional(),
  windowChunks: count.min(1).optional(),
});

export const readLabOptions = (query: string) =>
  optionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));

/** The lab of this browser tab. Its lights keep their state across a reload. */
export function openLab({ nearby, phone }: z.infer<typeof optionsSchema>): Lab {
  const saved = recallStreet(localStorage.getItem(STREET_KEY));
  const lights = Array.from(
    { length: nearby },
    (_, index) => saved?.lights[index] ?? newLight(index, systemClock, {}),
  );
  const street = new Street({ sky: saved?.sky ?? 'clock', lights }, systemClock);
  addEventListener(
    'pagehide',
    keepStreet(street, systemClock, (text) => localStorage.setItem(STREET_KEY, text)),
  );
  return new Lab(street, PHONE_MODELS[phone], systemClock, pickFile);
}
