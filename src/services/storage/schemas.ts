import { z } from 'zod';
import { ENERGY_SOURCES, ENERGY_STATUSES, type EnergyHour } from '../../domain/energy';
import type { LightEntry } from '../../domain/entry';
import type { FavoriteColor } from '../../domain/favourites';
import { MAX_GROUP_SIZE, MIN_GROUP_SIZE, type Group } from '../../domain/groups';
import { BRIGHTNESS_LEVELS, EFFECTS, GROUP_MODES } from '../../domain/light';
import type { Scene } from '../../domain/scenes';
import { THEME_CHOICES, type AppSettings } from '../../domain/settings';

/** Changing a schema below means a new version, a migration from the last, and a new sample in test/samples. */
export const FORMAT_VERSION = 1;

export const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

const upTo = (max: number) => z.int().min(0).max(max);
const text = z.string().min(1);
const time = z.iso.datetime();
const watts = z.number().min(0);

const colour = { hue: upTo(359), sat: upTo(100) };
const look = { ...colour, brightness: z.enum(BRIGHTNESS_LEVELS), effect: z.enum(EFFECTS) };
const settings = z.object({
  ...look,
  on: z.boolean(),
  summerMode: z.boolean(),
  mode: z.enum(GROUP_MODES),
  phaseOffset: upTo(999),
  seed: upTo(65_535),
});

export type LightRecord = Omit<LightEntry, 'connection'>;

export const lightSchema: z.ZodType<LightRecord> = z.object({
  light: z.object({
    id: text,
    bleId: text,
    name: text,
    serial: text,
    firmware: text,
    hwRev: text,
    groupId: text.nullable(),
    lastSeen: time.nullable(),
    createdAt: time,
    isDemo: z.boolean(),
  }),
  reported: settings,
  pending: z.object({ edit: settings.partial(), touchedAt: z.partialRecord(settings.keyof(), z.number()) }),
  energy: z
    .object({
      lightId: text,
      batteryPct: upTo(100),
      source: z.enum(ENERGY_SOURCES),
      solarW: watts,
      adapterW: watts,
      loadW: watts,
      status: z.enum(ENERGY_STATUSES),
      readAt: time,
    })
    .nullable(),
});

export const historySchema: z.ZodType<Readonly<{ lightId: string; hours: readonly EnergyHour[] }>> = z.object(
  {
    lightId: text,
    hours: z.array(
      z.object({ epochHour: z.int(), solarMin: upTo(60), adapterMin: upTo(60), lightMin: upTo(60) }),
    ),
  },
);

export const groupSchema: z.ZodType<Group> = z.object({
  ...look,
  id: text,
  name: text,
  lightIds: z.array(text).min(MIN_GROUP_SIZE).max(MAX_GROUP_SIZE),
  mode: z.enum(GROUP_MODES),
  on: z.boolean(),
  createdAt: time,
  isDemo: z.boolean(),
});

export const favouriteSchema: z.ZodType<FavoriteColor> = z.object({ ...colour, id: text, createdAt: time });

export const sceneSchema: z.ZodType<Scene> = z.object({
  id: text,
  name: text,
  looks: z.array(z.object({ ...look, lightId: text, on: z.boolean().nullable() })),
  createdAt: time,
});

export const settingsSchema: z.ZodType<AppSettings> = z.object({
  demoMode: z.boolean(),
  onboarded: z.boolean(),
  theme: z.enum(THEME_CHOICES),
});
