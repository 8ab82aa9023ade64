import { State } from 'react-native-ble-plx';
import { BRIGHTNESS_LEVELS, EFFECTS } from '../../src/domain/light';
import type { Sky, Surroundings } from '../../src/domain/simulation';
import type { Clock } from '../../src/services/phone/clock';
import { BACKGROUND_ALLOWANCE_MS, type Access, type Phone } from '../../src/services/phone/Phone';
import { named } from '../../src/services/transport/ble/frame';
import type { PhoneModel } from '../radio/phoneModels';
import { StandInRadio } from '../radio/StandInRadio';
import { firmwareFile } from '../simulator/firmwareFile';
import type { Street } from '../simulator/Street';
import type { Lamp } from '../simulator/VirtualLight';
import { StandInPhone } from './StandInPhone';

/** A light's state, with brightness and effect as their codes on the air. */
type LabState = Omit<Lamp, 'brightness' | 'effect'> & Readonly<{ brightness: number; effect: number }>;

type LightChange = Partial<
  LabState & Surroundings & { delayMs: number; refusing: boolean; fault: boolean; bleId: string }
>;

type PhoneChange = Partial<{
  bluetoothOn: boolean;
  locationOn: boolean;
  permission: Access;
  foreground: boolean;
  maxLinks: number;
  mtu: number;
}>;

const labState = (lamp: Lamp): LabState => ({
  ...lamp,
  brightness: BRIGHTNESS_LEVELS.indexOf(lamp.brightness),
  effect: EFFECTS.indexOf(lamp.effect),
});

/** The controls over a street and a phone, shared by the panel beside the app and by the tests. */
export class Lab {
  readonly radio: StandInRadio;
  readonly phone: StandInPhone;
  readonly firmwareFile = firmwareFile;
  bluetoothOn = true;
  /** How often the app has asked for a Bluetooth manager. */
  managersCreated = 0;
  private readonly received = new Map<string, (LabState & { at: number })[]>();

  constructor(
    readonly street: Street,
    model: PhoneModel,
    private readonly clock: Clock,
    pickFile: Phone['pickFile'],
  ) {
    this.radio = new StandInRadio(street, model, clock);
    this.phone = new StandInPhone(BACKGROUND_ALLOWANCE_MS[model.os], pickFile);
    for (const light of street.lights) {
      const writes: (LabState & { at: number })[] = [];
      this.received.set(light.memory.info.serial, writes);
      light.onWrite = () => writes.push({ ...labState(light.memory.lamp), at: clock.now() });
    }
  }

  readonly createRadio = (): StandInRadio => {
    this.managersCreated += 1;
    return this.radio;
  };

  lights() {
    return this.street.lights.map(({ memory, connected, blinkUntil, energy }) => ({
      ...labState(memory.lamp),
      ...memory.info,
      ...energy,
      advertisedName: memory.advertisedName,
      bleId: memory.bleId,
      connected,
      blinking: blinkUntil > this.clock.now(),
    }));
  }

  /** The light's state after each write that it received. */
  writes(serial: string) {
    return [...(this.received.get(serial) ?? [])];
  }

  /** Fields of `LabState` change as if another phone had written them. */
  setLight(serial: string, change: LightChange): void {
    const { inRange, adapterPlugged, batteryPct, delayMs, refusing, fault, bleId, ...written } = change;
    const light = this.street.light(serial);
    const { memory } = light;
    light.delayMs = delayMs ?? light.delayMs;
    light.refusing = refusing ?? light.refusing;
    memory.bleId = bleId ?? memory.bleId;
    if (bleId) light.dropLink(false);
    light.undergo(() => {
      const { on: _, ...state } = { ...labState(memory.lamp), ...written };
      memory.power.fault = fault ?? memory.power.fault;
      light.apply({
        ...state,
        brightness: named(BRIGHTNESS_LEVELS, state.brightness),
        effect: named(EFFECTS, state.effect),
        power: written.on === undefined ? 'keep' : written.on ? 'on' : 'off',
      });
    });
    this.street.setLight(serial, { inRange, adapterPlugged, batteryPct });
  }

  losePower(serial: string): void {
    this.street.light(serial).losePower();
  }

  setPhone({ bluetoothOn, locationOn, permission, foreground, maxLinks, mtu }: PhoneChange): void {
    const { radio, phone } = this;
    this.bluetoothOn = bluetoothOn ?? this.bluetoothOn;
    radio.locationOn = locationOn ?? radio.locationOn;
    radio.maxLinks = maxLinks ?? radio.maxLinks;
    radio.maxMtu = mtu ?? radio.maxMtu;
    // Links that the phone can no longer hold, or whose MTU it no longer offers, have to be made again.
    for (const link of [...radio.links.values()].slice(mtu ? 0 : radio.maxLinks)) link.close();
    radio.setState(this.bluetoothOn ? State.PoweredOn : State.PoweredOff);

    const endsInFront = foreground ?? phone.isForeground();
    if (permission && permission !== phone.permission) {
      // A permission is changed in the system's settings, away from the app.
      phone.setForeground(false);
      phone.permission = permission;
    }
    phone.setForeground(endsInFront);
  }

  setSky(sky: Sky): void {
    this.street.setSky(sky);
  }
}
