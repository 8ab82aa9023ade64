import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import {
  advertisedCounter,
  command,
  energy,
  firmwarePacket,
  historyPage,
  stateReport,
  stateWrite,
  text,
} from '../../../src/services/transport/ble/codec';
import { CHARACTERISTICS, LIGHT_SERVICE } from '../../../src/services/transport/ble/profile';
import { TransportError } from '../../../src/services/transport/TransportError';
import { RED_FLAME } from '../../support/transport';

const codec = { stateWrite, stateReport, command, energy, historyPage, firmwarePacket, advertisedCounter };
const protocol = readFileSync('docs/protocol.md', 'utf8');
const bytesOf = (hex) => Uint8Array.from(hex.split(' ').filter(Boolean), (pair) => parseInt(pair, 16));
const { power, ...settings } = RED_FLAME;

test.each([
  ['stateWrite', '01 02 ff 00 00 02 02 00 01 4d 01 34 12', RED_FLAME],
  [
    'stateReport',
    '01 01 ff 00 00 02 02 00 01 4d 01 34 12 07 00',
    { ...settings, on: false, changeCounter: 7 },
  ],
  ['command', '00 00 ba f0 d8 a3 01', { name: 'setClock', argument: 0x01a3d8f0ba00 }],
  ['command', '01 03 00 00 00 00 00', { name: 'blink', argument: 3 }],
  ['command', '04 26 39 f4 cb 00 00', { name: 'finishFirmware', argument: 0xcbf43926 }],
  [
    'energy',
    '52 01 01 08 07 00 00 58 02',
    { batteryPct: 82, source: 'solar', status: 'charging', solarW: 1.8, adapterW: 0, loadW: 0.6 },
  ],
  [
    'historyPage',
    '02 00 20 a1 07 00 3c 00 00 0a 05 2d',
    {
      more: false,
      hours: [
        { epochHour: 500_000, solarMin: 60, adapterMin: 0, lightMin: 0 },
        { epochHour: 500_001, solarMin: 10, adapterMin: 5, lightMin: 45 },
      ],
    },
  ],
  ['firmwarePacket', 'f0 00 00 00 aa bb', { offset: 240, data: bytesOf('aa bb') }],
  ['advertisedCounter', 'ff ff 07 00', 7],
])('%s %s, as the protocol document has it', (name, hex, value) => {
  expect(codec[name].encode(value)).toEqual(bytesOf(hex));
  expect(codec[name].decode(bytesOf(hex))).toEqual(value);
  expect(protocol).toContain(hex);
});

test('the protocol document lists every UUID of the light’s own service', () => {
  const own = Object.values(CHARACTERISTICS).filter(([service]) => service === LIGHT_SERVICE);
  for (const uuid of own.flat()) expect(protocol).toContain(uuid);
});

test.each([
  ['a later profile, whatever its length', 'stateReport', '02 01', 'unknownProfile'],
  ['no value', 'stateReport', '', 'badData'],
  ['a sixth effect', 'stateReport', '01 01 ff 00 00 02 05 00 01 4d 01 34 12 07 00', 'badData'],
  ['an offset of 1000', 'stateReport', '01 01 ff 00 00 02 02 00 01 e8 03 34 12 07 00', 'badData'],
  ['a battery over 100', 'energy', '65 01 01 08 07 00 00 58 02', 'badData'],
  ['a cut-off page', 'historyPage', '02 00 20 a1 07 00 3c 00 00', 'badData'],
  ['two sources at once', 'historyPage', '01 00 20 a1 07 00 3c 01 00', 'badData'],
])('%s is refused', (_, name, hex, fault) => {
  expect(() => codec[name].decode(bytesOf(hex))).toThrow(expect.objectContaining({ fault }));
});

test('padding is dropped from text', () => {
  expect(text.decode(bytesOf('31 2e 32 2e 30 20 00 00'))).toBe('1.2.0');
});

test.each(Object.keys(codec))(
  '%s gives any bytes a typed error, or a value that encodes back to them',
  (name) => {
    const byte = fc.oneof({ weight: 6, arbitrary: fc.nat(2) }, { weight: 1, arbitrary: fc.nat(255) });
    fc.assert(
      fc.property(fc.array(byte, { maxLength: 18, size: 'max' }), (list) => {
        const bytes = Uint8Array.from(list);
        let decoded;
        try {
          decoded = codec[name].decode(bytes);
        } catch (error) {
          return expect(error).toBeInstanceOf(TransportError);
        }
        if (decoded.hours?.length !== 0) expect(codec[name].encode(decoded)).toEqual(bytes);
      }),
      { seed: 1, numRuns: 1_500 },
    );
  },
);
