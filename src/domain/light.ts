import type { Colour } from './colour';

/** A level's or effect's position in its list is its code on the air. */
export const BRIGHTNESS_LEVELS = ['low', 'medium', 'high'] as const;
export const EFFECTS = ['solid', 'candle', 'flame', 'water', 'shootingStar'] as const;
export const GROUP_MODES = ['free', 'flow'] as const;

export type Brightness = (typeof BRIGHTNESS_LEVELS)[number];
export type Effect = (typeof EFFECTS)[number];
export type GroupMode = (typeof GROUP_MODES)[number];

export const DUTY_PCT: Readonly<Record<Brightness, number>> = { low: 25, medium: 60, high: 100 };

export type Look = Colour & Readonly<{ brightness: Brightness; effect: Effect }>;

/** A light's part in its group's effect. `phaseOffset` is a delay, in thousandths of the cycle. */
export type Rhythm = Readonly<{ mode: GroupMode; phaseOffset: number; seed: number }>;

/** Everything that a light remembers and a phone can set. */
export type LightSettings = Look & Rhythm & Readonly<{ on: boolean; summerMode: boolean }>;

/** What the app shows: the light's last report, overlaid with this phone's unconfirmed edits. */
export type LightState = LightSettings & Readonly<{ lightId: string; syncPending: boolean }>;

export type DeviceInfo = Readonly<{ serial: string; firmware: string; hwRev: string }>;

export type Light = DeviceInfo &
  Readonly<{
    id: string;
    bleId: string;
    name: string;
    groupId: string | null;
    lastSeen: string | null;
    createdAt: string;
    isDemo: boolean;
  }>;

export const lookOf = ({ hue, sat, brightness, effect }: Look): Look => ({ hue, sat, brightness, effect });
