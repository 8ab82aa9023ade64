import { State } from 'react-native-ble-plx';
import type { Clock } from '../../phone/clock';
import type { Availability } from '../LightTransport';
import { BleScanner } from './BleScanner';
import type { Radio } from './Radio';
import { bestEffort } from './radioErrors';

const AVAILABILITY: Readonly<Record<State, Availability>> = {
  [State.Unknown]: 'starting',
  [State.Resetting]: 'starting',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

/** The phone's woken radio, and whether it can be used. */
export class BleAdapter {
  readonly scanner: BleScanner;
  availability: Availability = 'starting';
  private state: State | null = null;

  constructor(
    readonly radio: Radio,
    clock: Clock,
    private readonly onChange: () => void,
  ) {
    this.scanner = new BleScanner(radio, clock, () => this.publish());
    radio.onStateChange((state) => this.setState(state));
    // The library can report the present state too, but its answer may land after a newer event.
    void bestEffort(radio.state().then((state) => this.setState(this.state ?? state)));
  }

  get powered(): boolean {
    return this.state === State.PoweredOn;
  }

  private setState(state: State): void {
    this.state = state;
    this.scanner.setPowered(this.powered);
    this.publish();
  }

  private publish(): void {
    const availability =
      this.powered && this.scanner.locationOff ? 'locationOff' : AVAILABILITY[this.state ?? State.Unknown];
    if (availability === this.availability) return;
    this.availability = availability;
    this.onChange();
  }
}
