import { z } from 'zod';
import { BRIGHTNESS_LEVELS, EFFECTS, GROUP_MODES } from '../../src/domain/light';
import { SKIES } from '../../src/domain/simulation';
import type { Cancel, Clock } from '../../src/services/phone/clock';
import type { Street, StreetMemory } from './Street';

/** A drag changes a light ten times a second, and a street is too large to save that often. */
const SAVE_DELAY_MS = 400;

const [number, boolean, string] = [z.number(), z.boolean(), z.string()];

const schema: z.ZodType<StreetMemory> = z.object({
  sky: z.enum(SKIES),
  lights: z.array(
    z.object({
      bleId: string,
      advertisedName: string,
      rssi: number,
      facing: number,
      inRange: boolean,
      info: z.object({ serial: string, firmware: string, hwRev: string }),
      lamp: z.object({
        on: boolean,
        rgb: z.tuple([number, number, number]),
        brightness: z.enum(BRIGHTNESS_LEVELS),
        effect: z.enum(EFFECTS),
        summerMode: boolean,
        mode: z.enum(GROUP_MODES),
        phaseOffset: number,
        seed: number,
      }),
      changeCounter: number,
      dark: boolean,
      clockError: number.nullable(),
      livedUntil: number,
      power: z.object({
        batteryPct: number,
        paused: boolean,
        adapterPlugged: boolean,
        fault: boolean,
        hours: z.array(z.tuple([number, number, number, number])),
      }),
    }),
  ),
});

/** Null if nothing usable was saved. Virtual lights are made up, so they are then simply made again. */
export function recallStreet(saved: string | null | undefined): StreetMemory | null {
  try {
    return schema.parse(JSON.parse(saved ?? ''));
  } catch {
    return null;
  }
}

/** Saves the street once it has been still for a moment. Stopping saves it one last time. */
export function keepStreet(street: Street, clock: Clock, save: (text: string) => void): Cancel {
  const saveNow = () => save(JSON.stringify(street.memory));
  let cancelSave = clock.after(SAVE_DELAY_MS, saveNow);
  const unsubscribe = street.subscribe(() => {
    cancelSave();
    cancelSave = clock.after(SAVE_DELAY_MS, saveNow);
  });
  return () => {
    unsubscribe();
    cancelSave();
    saveNow();
  };
}
