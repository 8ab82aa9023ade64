import { hasEdits } from '../../domain/edits';
import type { Connection, LightEntry } from '../../domain/entry';
import type { Cancel } from '../phone/clock';
import type { Advertisement } from '../transport/LightTransport';
import { asTransportError, TransportError, type TransportFault } from '../transport/TransportError';
import type { Need } from './chooseLinks';
import { Conversation, type Surroundings } from './Conversation';
import { Leases } from './Leases';
import { fail, hear, listen, type Presence } from './presence';

/** A light keeps its link this long after an edit, so that a drag does not thrash. */
const EDIT_HOLD_MS = 500;
const REFRESH_MS = 5 * 60_000;
/** Trying again cannot mend these, so whoever waits is told at once. */
const HOPELESS: readonly TransportFault[] = ['pairingRefused', 'unknownProfile'];

type PeerEvents = Readonly<{ onChange: () => void; onDialled: (peer: Peer, connected: boolean) => void }>;

/** One Bluetooth address that the app cares about: a light of the house, or one being added. */
export class Peer {
  link: 'none' | 'dialling' | 'up' | 'closing' = 'none';
  presence: Presence;
  /** Absent until the light has been added. */
  entry: LightEntry | undefined;
  lastAdvertisement: Advertisement | null = null;
  /** When the last link was last known to work. */
  lastSeen: string | null = null;
  readonly leases: Leases;

  private conversation: Conversation | null = null;
  private subscriptions: readonly Cancel[] = [];
  private changeCounter: number | null = null;
  private lastFault: TransportFault | null = null;
  /** Sought in vain, and not heard since. A fresh round of attempts is no reason to think it near. */
  private missing = false;
  private refreshAt = 0;
  private heldUntil = 0;

  constructor(
    readonly bleId: string,
    private readonly around: Surroundings,
    private readonly events: PeerEvents,
  ) {
    this.presence = listen(around.clock.now());
    this.leases = new Leases(() => {
      this.retry();
      events.onChange();
    }, events.onChange);
  }

  /** Forgets what was known of its whereabouts, after a time of not listening. */
  startOver(): void {
    this.missing ||= this.presence.kind === 'outOfRange';
    this.refreshAt = 0;
    this.conversation?.takeCue();
    if (this.link === 'none' || this.link === 'closing') this.presence = listen(this.around.clock.now());
  }

  retry(): void {
    if (this.presence.kind === 'outOfRange') this.startOver();
  }

  hold(): void {
    this.heldUntil = this.around.clock.now() + EDIT_HOLD_MS;
  }

  hear(advertisement: Advertisement): void {
    const { changeCounter } = advertisement;
    this.lastAdvertisement = advertisement;
    this.missing = false;
    this.presence = hear(this.presence, this.around.clock.now());
    if (this.link === 'none' && changeCounter !== null && changeCounter !== this.changeCounter)
      this.refreshAt = 0;
  }

  need(standing: 'foreground' | 'leaving' | 'background'): Need | null {
    const now = this.around.clock.now();
    const unsent = this.entry !== undefined && hasEdits(this.entry.pending);
    if (this.leases.has('firmware')) return 'firmware';
    if (this.leases.has('pairing')) return 'errand';
    if (standing !== 'foreground') {
      return standing === 'leaving' && unsent && this.presence.kind === 'heard' ? 'edits' : null;
    }
    if (this.leases.has('blink')) return 'errand';
    if (!this.entry) return null;
    if (unsent || (this.link === 'up' && now < this.heldUntil)) return 'edits';
    if (now >= this.refreshAt) return 'refresh';
    return this.leases.has('energy') ? 'screen' : 'spare';
  }

  /** When time alone changes its need. */
  needChangesAt(now: number): number {
    return Math.min(...[this.heldUntil, this.refreshAt].filter((time) => time > now));
  }

  /** `excused` when its failure may have been the phone's limit on links. */
  connection(excused: boolean): Connection {
    if (this.leases.has('firmware')) return 'updating';
    if (this.lastFault === 'unknownProfile') return 'needsNewerApp';
    if (this.presence.kind === 'outOfRange') return 'outOfRange';
    if (this.missing || this.presence.failures > (excused ? 1 : 0)) return 'reconnecting';
    if (this.conversation?.greeted) return 'connected';
    return this.presence.kind === 'heard' && (this.link === 'none' || this.link === 'closing')
      ? 'nearby'
      : 'connecting';
  }

  async dial(): Promise<void> {
    const { transport } = this.around;
    const subscriptions = [
      transport.onState(this.bleId, (state) => {
        if (state === 'disconnected' && this.link === 'up') this.lose(new TransportError('linkLost'));
      }),
      transport.onChange(this.bleId, () => {
        this.refreshAt = 0;
        this.conversation?.takeCue();
        this.events.onChange();
      }),
    ];
    this.subscriptions = subscriptions;
    this.link = 'dialling';
    const error = await transport
      .connect(this.bleId, { allowPairing: this.leases.has('pairing') })
      .catch(asTransportError);
    if (this.subscriptions !== subscriptions) return;
    if (!error) this.link = 'up';
    if (!error || error.fault === 'unreachable') this.events.onDialled(this, !error);
    if (error) this.lose(error);
    else this.events.onChange();
  }

  /** Moves the talk on a live link along, and returns when to ask again. */
  converse(foreground: boolean, hurried: boolean): number {
    const { transport } = this.around;
    if (this.link !== 'up') return Infinity;
    if (hurried) transport.setResponsive(this.bleId, true);
    if (!this.entry) {
      this.leases.settle(null);
      return Infinity;
    }
    const conversation = (this.conversation ??= new Conversation(
      this.entry.light.id,
      this.bleId,
      this.around,
      (error) => this.finishStep(error),
    ));
    if (conversation.greeted) {
      this.leases.settle(null);
      if (this.leases.has('firmware')) return Infinity;
    }
    const dueAt = conversation.advance(this.entry, { foreground, watchingEnergy: this.leases.has('energy') });
    // An edit that comes during a history fetch has to wait out one page.
    transport.setResponsive(this.bleId, hurried || conversation.fetchingHistory);
    return dueAt;
  }

  hangUp(): void {
    if (this.link === 'none' || this.link === 'closing') return;
    for (const cancel of this.subscriptions) cancel();
    this.subscriptions = [];
    if (this.link === 'up') this.presence = hear(this.presence, this.around.clock.now());
    if (this.conversation) {
      this.changeCounter = this.conversation.changeCounter;
      this.lastSeen = this.conversation.answeredAt;
      if (!this.conversation.isCaughtUp) this.refreshAt = 0;
      this.conversation.end();
      this.conversation = null;
    }
    this.link = 'closing';
    void this.around.transport.disconnect(this.bleId).then(() => {
      this.link = 'none';
      this.events.onChange();
    });
  }

  private finishStep(error: TransportError | null): void {
    if (error) return this.lose(error);
    const now = this.around.clock.now();
    if (this.conversation?.isCaughtUp) {
      // Only now, or a light that connects and then refuses would be retried without pause.
      this.presence = { kind: 'heard', at: now, failures: 0 };
      this.lastFault = null;
      this.refreshAt = now + REFRESH_MS;
    }
    this.events.onChange();
  }

  private lose(error: TransportError): void {
    this.hangUp();
    this.presence = fail(this.presence, this.around.clock.now());
    this.lastFault = error.fault;
    this.refreshAt = 0;
    if (HOPELESS.includes(error.fault)) this.leases.settle(error);
    this.events.onChange();
  }
}
