import { shallow } from 'zustand/vanilla/shallow';
import type { Rgb } from '../../domain/colour';
import { acknowledge, hasEdits } from '../../domain/edits';
import { epochHourOf } from '../../domain/energy';
import type { LightEntry } from '../../domain/entry';
import { firstHourToFetch, mergeHistory } from '../../domain/history';
import { isoNow, type Clock } from '../phone/clock';
import { CHANGE_COUNTER_RANGE, type LightTransport } from '../transport/LightTransport';
import { asTransportError, TransportError } from '../transport/TransportError';
import { toSettings, toWrite } from './airState';
import type { Ledger } from './Ledger';

/** Ten writes a second at most, with a margin for uneven arrival. */
const WRITE_SPACING_MS = 110;
/** In case a cue was lost. */
const POLL_MS = 60_000;
const LIVE_ENERGY_MS = 2_000;

export type Surroundings = Readonly<{ transport: LightTransport; clock: Clock; ledger: Ledger }>;
type Mood = Readonly<{ foreground: boolean; watchingEnergy: boolean }>;
type Step = Readonly<{ dueAt: number; run: () => Promise<void> }>;

/** What the app says to one of its lights over one link: a greeting, then edits and reads, one at a time. */
export class Conversation {
  greeted = false;
  /** What the light will advertise, unless it changes without our knowing. */
  changeCounter: number | null = null;
  answeredAt: string | null = null;
  fetchingHistory = false;

  private rgb: Rgb = [0, 0, 0];
  private busy = false;
  private ended = false;
  private readonly lastAt = { state: -Infinity, write: -Infinity, energy: -Infinity, history: -Infinity };

  constructor(
    private readonly lightId: string,
    private readonly bleId: string,
    private readonly around: Surroundings,
    private readonly onStepDone: (error: TransportError | null) => void,
  ) {}

  /** Whether the light has been read since it last had news. */
  get isCaughtUp(): boolean {
    return !this.busy && this.lastAt.state > -Infinity && this.lastAt.energy > -Infinity;
  }

  takeCue(): void {
    this.lastAt.state = this.lastAt.energy = -Infinity;
  }

  /** Replies that are still on their way will change nothing. */
  end(): void {
    this.ended = true;
  }

  /** Starts the most pressing step that is due, and returns when to ask again. */
  advance(entry: LightEntry, mood: Mood): number {
    if (this.busy) return Infinity;
    const steps = this.steps(entry, mood);
    const due = steps.find(({ dueAt }) => dueAt <= this.around.clock.now());
    if (!due) {
      if (mood.foreground) void this.fetchHistory(mood);
      return Math.min(...steps.map(({ dueAt }) => dueAt));
    }
    this.busy = true;
    void due
      .run()
      .then(() => null, asTransportError)
      .then((error) => {
        this.busy = false;
        if (!this.ended) this.onStepDone(error);
      });
    return Infinity;
  }

  private steps(entry: LightEntry, { foreground, watchingEnergy }: Mood): Step[] {
    const { state, write, energy } = this.lastAt;
    if (!this.greeted) return [{ dueAt: 0, run: () => this.greet(entry) }];
    if (state === -Infinity) return [{ dueAt: 0, run: () => this.readState() }];
    const writeAt = foreground ? write + WRITE_SPACING_MS : 0;
    return [
      { dueAt: hasEdits(entry.pending) ? writeAt : Infinity, run: () => this.write(entry) },
      { dueAt: state + POLL_MS, run: () => this.readState() },
      { dueAt: energy + (watchingEnergy ? LIVE_ENERGY_MS : POLL_MS), run: () => this.readEnergy() },
    ];
  }

  private async greet(entry: LightEntry): Promise<void> {
    const { transport, clock } = this.around;
    const info = await transport.readInfo(this.bleId);
    if (info.serial !== entry.light.serial) {
      // Another light has this address now. Giving it up lets Scan offer that one, and re-link ours.
      this.record(({ light }) => ({ light: { ...light, bleId: `unknown:${light.id}` } }));
      throw new TransportError('unreachable', 'another light answered');
    }
    await transport.setClock(this.bleId, clock.now());
    this.greeted = true;
    this.record(({ light }) => ({ light: { ...light, ...info, lastSeen: isoNow(clock) } }));
  }

  private async readState(): Promise<void> {
    this.lastAt.state = this.around.clock.now();
    const report = await this.around.transport.readState(this.bleId);
    this.rgb = report.rgb;
    this.changeCounter = report.changeCounter;
    this.record((entry) => {
      const reported = toSettings(report, entry.reported);
      return shallow(reported, entry.reported) ? {} : { reported };
    });
  }

  private async write({ reported, pending: sent }: LightEntry): Promise<void> {
    this.lastAt.write = this.around.clock.now();
    const write = toWrite(reported, this.rgb, sent.edit);
    await this.around.transport.writeState(this.bleId, write);
    this.rgb = write.rgb;
    this.changeCounter = ((this.changeCounter ?? 0) + 1) % CHANGE_COUNTER_RANGE;
    // The light has just set its own power from the daylight.
    if (write.summerMode && !reported.summerMode) this.takeCue();
    this.record(({ pending }) => ({
      reported: { ...reported, ...sent.edit },
      pending: acknowledge(pending, sent),
    }));
  }

  private async readEnergy(): Promise<void> {
    this.lastAt.energy = this.around.clock.now();
    const reading = await this.around.transport.readEnergy(this.bleId);
    this.record(() => ({ energy: { ...reading, lightId: this.lightId, readAt: isoNow(this.around.clock) } }));
  }

  /** Runs beside the steps, which pass between its pages. It keeps no link, and failing costs only a wait. */
  private async fetchHistory({ watchingEnergy }: Mood): Promise<void> {
    const { transport, clock, ledger } = this.around;
    if (this.fetchingHistory || clock.now() < this.lastAt.history + POLL_MS) return;
    const fromHour = firstHourToFetch(ledger.history(this.lightId), clock.now());
    if (fromHour === epochHourOf(clock.now()) && !watchingEnergy) return;

    this.lastAt.history = clock.now();
    this.fetchingHistory = true;
    const hours = await transport.readHistory(this.bleId, fromHour).catch(asTransportError);
    this.fetchingHistory = false;
    if (this.ended) return;
    if (Array.isArray(hours))
      ledger.setHistory(this.lightId, mergeHistory(ledger.history(this.lightId), hours, clock.now()));
    this.onStepDone(null);
  }

  private record(change: (entry: LightEntry) => Partial<LightEntry>): void {
    const { ledger, clock } = this.around;
    const entry = ledger.lights()[this.lightId];
    if (!entry || this.ended) return;
    if (this.greeted) this.answeredAt = isoNow(clock);
    ledger.change({ [this.lightId]: change(entry) });
  }
}
