import { ENERGY_SOURCES, ENERGY_STATUSES, type EnergyHour, type EnergyReading } from '../../../domain/energy';
import { BRIGHTNESS_LEVELS, EFFECTS, GROUP_MODES } from '../../../domain/light';
import type { StateReport, StateWrite } from '../LightTransport';
import { TransportError } from '../TransportError';
import { frame, named } from './frame';
import { PROFILE_VERSION } from './profile';

type Codec<T> = Readonly<{ encode(value: T): Uint8Array; decode(bytes: Uint8Array): T }>;

const join = (...parts: Uint8Array[]) => Uint8Array.from(parts.flatMap((part) => [...part]));

const POWERS = ['keep', 'off', 'on'] as const;
const STATE = frame({
  version: [1],
  power: [1],
  red: [1],
  green: [1],
  blue: [1],
  brightness: [1],
  effect: [1],
  summerMode: [1, 1],
  mode: [1],
  phaseOffset: [2, 999],
  seed: [2],
});

export const stateWrite: Codec<StateWrite> = {
  encode: ({ rgb: [red, green, blue], ...state }) =>
    STATE.encode({
      ...state,
      version: PROFILE_VERSION,
      power: POWERS.indexOf(state.power),
      red,
      green,
      blue,
      brightness: BRIGHTNESS_LEVELS.indexOf(state.brightness),
      effect: EFFECTS.indexOf(state.effect),
      summerMode: Number(state.summerMode),
      mode: GROUP_MODES.indexOf(state.mode),
    }),
  decode(bytes) {
    // Another version may have another length, so this comes first.
    if (bytes.length > 0 && bytes[0] !== PROFILE_VERSION)
      throw new TransportError('unknownProfile', bytes[0]);
    const fields = STATE.decode(bytes);
    return {
      power: named(POWERS, fields.power),
      rgb: [fields.red, fields.green, fields.blue],
      brightness: named(BRIGHTNESS_LEVELS, fields.brightness),
      effect: named(EFFECTS, fields.effect),
      summerMode: fields.summerMode === 1,
      mode: named(GROUP_MODES, fields.mode),
      phaseOffset: fields.phaseOffset,
      seed: fields.seed,
    };
  },
};

const COUNTER = frame({ changeCounter: [2] });

export const stateReport: Codec<StateReport> = {
  encode: (report) =>
    join(stateWrite.encode({ ...report, power: report.on ? 'on' : 'off' }), COUNTER.encode(report)),
  decode(bytes) {
    const { power, ...state } = stateWrite.decode(bytes.subarray(0, STATE.length));
    if (power === 'keep') throw new TransportError('badData', 'power is neither on nor off');
    return { ...state, on: power === 'on', ...COUNTER.decode(bytes.subarray(STATE.length)) };
  },
};

const COMMANDS = [
  'setClock',
  'blink',
  'seekHistory',
  'beginFirmware',
  'finishFirmware',
  'abortFirmware',
] as const;
const COMMAND = frame({ code: [1], argument: [6] });

export type Command = Readonly<{ name: (typeof COMMANDS)[number]; argument: number }>;

export const command: Codec<Command> = {
  encode: ({ name, argument }) => COMMAND.encode({ code: COMMANDS.indexOf(name), argument }),
  decode(bytes) {
    const { code, argument } = COMMAND.decode(bytes);
    return { name: named(COMMANDS, code), argument };
  },
};

const ENERGY = frame({
  batteryPct: [1, 100],
  source: [1],
  status: [1],
  solarMw: [2],
  adapterMw: [2],
  loadMw: [2],
});

export const energy: Codec<EnergyReading> = {
  encode: (reading) =>
    ENERGY.encode({
      batteryPct: reading.batteryPct,
      source: ENERGY_SOURCES.indexOf(reading.source),
      status: ENERGY_STATUSES.indexOf(reading.status),
      solarMw: Math.round(reading.solarW * 1000),
      adapterMw: Math.round(reading.adapterW * 1000),
      loadMw: Math.round(reading.loadW * 1000),
    }),
  decode(bytes) {
    const fields = ENERGY.decode(bytes);
    return {
      batteryPct: fields.batteryPct,
      source: named(ENERGY_SOURCES, fields.source),
      status: named(ENERGY_STATUSES, fields.status),
      solarW: fields.solarMw / 1000,
      adapterW: fields.adapterMw / 1000,
      loadW: fields.loadMw / 1000,
    };
  },
};

const PAGE = frame({ count: [1], more: [1, 1], firstHour: [4] });
const HOUR = frame({ solarMin: [1, 60], adapterMin: [1, 60], lightMin: [1, 60] });

export const hoursFitting = (pageBytes: number): number =>
  Math.floor((pageBytes - PAGE.length) / HOUR.length);

/** A page's hours are consecutive. */
export const historyPage: Codec<Readonly<{ hours: readonly EnergyHour[]; more: boolean }>> = {
  encode: ({ hours, more }) =>
    join(
      PAGE.encode({ count: hours.length, more: Number(more), firstHour: hours[0]?.epochHour ?? 0 }),
      ...hours.map(HOUR.encode),
    ),
  decode(bytes) {
    const { count, more, firstHour } = PAGE.decode(bytes.subarray(0, PAGE.length));
    const rows = bytes.subarray(PAGE.length);
    if (rows.length !== count * HOUR.length) throw new TransportError('badData', 'the page is cut off');
    const hours = Array.from({ length: count }, (_, index) => ({
      epochHour: firstHour + index,
      ...HOUR.decode(rows.subarray(index * HOUR.length, (index + 1) * HOUR.length)),
    }));
    if (hours.some(({ solarMin, adapterMin }) => solarMin + adapterMin > 60)) {
      throw new TransportError('badData', 'an hour has over 60 minutes of charging');
    }
    return { hours, more: more === 1 };
  },
};

export const firmwareOffset = frame({ offset: [4] });

export const firmwarePacket: Codec<Readonly<{ offset: number; data: Uint8Array }>> = {
  encode: ({ offset, data }) => join(firmwareOffset.encode({ offset }), data),
  decode: (bytes) => ({
    ...firmwareOffset.decode(bytes.subarray(0, firmwareOffset.length)),
    data: bytes.subarray(firmwareOffset.length),
  }),
};

/** Reserved for tests, until the lights' maker has an identifier of its own. */
const COMPANY = 0xffff;
const MANUFACTURER_DATA = frame({ company: [2, COMPANY, COMPANY], changeCounter: [2] });

export const advertisedCounter: Codec<number> = {
  encode: (changeCounter) => MANUFACTURER_DATA.encode({ company: COMPANY, changeCounter }),
  decode: (bytes) => MANUFACTURER_DATA.decode(bytes).changeCounter,
};

export const text: Codec<string> = {
  encode: (value) => new TextEncoder().encode(value),
  decode(bytes) {
    // Firmware often pads these fixed-size fields with zeros.
    const value = new TextDecoder().decode(bytes.filter((byte) => byte !== 0)).trim();
    if (value === '') throw new TransportError('badData', 'the text is empty');
    return value;
  },
};
