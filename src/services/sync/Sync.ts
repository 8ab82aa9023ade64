import { dropLapsed, lapsesAt } from '../../domain/edits';
import type { LightEntry } from '../../domain/entry';
import type { Cancel } from '../phone/clock';
import type { BluetoothAccess, Phone } from '../phone/Phone';
import type { Advertisement } from '../transport/LightTransport';
import { TransportError } from '../transport/TransportError';
import { isUrgent, type Need } from './chooseLinks';
import type { Surroundings } from './Conversation';
import type { BorrowLink } from './Lease';
import { Peer } from './Peer';
import { expire, expiresAt, listen } from './presence';
import { RadioGate } from './RadioGate';
import { Rotation } from './Rotation';

/** After this long without a touch, links slow down again to spare the lights' batteries. */
const ATTENTION_MS = 60_000;

type SyncOptions = Surroundings & Readonly<{ phone: Phone; access: BluetoothAccess; maxLinks: number }>;

type ScanWatcher = Readonly<{
  onFound: (advertisement: Advertisement) => void;
  onListening: (listening: boolean) => void;
}>;

/**
 * Keeps the lights and the ledger in step. Every event only notes what happened and calls `reconcile`,
 * which works out afresh what should be going on, and sets the one timer.
 */
export class Sync {
  private readonly peers = new Map<string, Peer>();
  private readonly watchers = new Set<ScanWatcher>();
  private readonly attended = new Set<readonly string[]>();
  private readonly gate: RadioGate;
  private readonly rotation: Rotation;
  private readonly stopFollowingPhone: Cancel;
  private cancelWake: Cancel | null = null;
  private leftAt: number | null;
  private attentiveUntil = 0;
  private wasReady = false;
  private wasListening = false;
  private closed = false;
  private passesWanted = 0;

  constructor(private readonly options: SyncOptions) {
    const { transport, access, phone, maxLinks } = options;
    this.gate = new RadioGate(transport, access, (found) => this.hear(found), this.reconcile);
    this.rotation = new Rotation(this.peers, maxLinks);
    this.leftAt = phone.isForeground() ? null : -Infinity;
    this.stopFollowingPhone = phone.onForeground((foreground) => this.setForeground(foreground));
  }

  readonly reconcile = (): void => {
    // A pass changes the ledger and calls the transport, and either may ask for another.
    if (this.passesWanted++ > 0) return;
    try {
      do {
        this.passesWanted = 1;
        this.pass();
      } while (this.passesWanted > 1);
    } finally {
      this.passesWanted = 0;
    }
  };

  readonly borrow: BorrowLink = (bleId, purpose) => {
    const lease = this.peerAt(bleId).leases.grant(purpose);
    this.reconcile();
    return lease;
  };

  /** Call before recording an edit to these lights. */
  noteEdit(lightIds: readonly string[]): void {
    this.attentiveUntil = this.options.clock.now() + ATTENTION_MS;
    for (const peer of this.peersOf(lightIds)) peer.hold();
  }

  attend(lightIds: readonly string[]): Cancel {
    this.attentiveUntil = this.options.clock.now() + ATTENTION_MS;
    return this.join(this.attended, [...lightIds]);
  }

  retry(lightIds: readonly string[]): void {
    for (const peer of this.peersOf(lightIds)) peer.retry();
    this.reconcile();
  }

  requestAccess(): void {
    void this.gate.requestAccess();
  }

  watchScan(watcher: ScanWatcher): Cancel {
    // Linked lights are near, though they no longer advertise.
    for (const { link, lastAdvertisement } of this.peers.values()) {
      if (link !== 'none' && lastAdvertisement) watcher.onFound(lastAdvertisement);
    }
    watcher.onListening(this.gate.listening);
    return this.join(this.watchers, watcher);
  }

  close(): void {
    this.closed = true;
    this.stopFollowingPhone();
    for (const watcher of this.watchers) watcher.onListening(false);
    this.watchers.clear();
    this.reconcile();
  }

  private pass(): void {
    const now = this.options.clock.now();
    this.muster(now);
    this.gate.setNeeded(!this.closed && this.peers.size + this.watchers.size > 0);
    const ready = this.gate.availability === 'ready';
    this.followRadio(ready, now);

    const needs = new Map(
      [...this.peers.values()].map((peer) => [peer, ready ? this.needOf(peer, now) : null]),
    );
    for (const [peer, need] of needs) this.followAttempts(peer, need, now);
    this.rotation.assign(needs, now, this.leftAt !== null);

    const wakeTimes = [...needs].flatMap(([peer, need]) => this.serve(peer, need, now));
    this.gate.setPace(this.scanPace(needs, now));
    this.publish(needs);

    this.cancelWake?.();
    const wakeAt = Math.min(...wakeTimes.filter((time) => time > now));
    if (wakeAt < Infinity && !this.closed)
      this.cancelWake = this.options.clock.after(wakeAt - this.options.clock.now(), this.reconcile);
  }

  /** Gives every light of the ledger a peer, and lets go of peers that nobody wants. */
  private muster(now: number): void {
    const entries = new Map<string, LightEntry>();
    for (const entry of this.closed ? [] : Object.values(this.options.ledger.lights())) {
      const pending = dropLapsed(entry.pending, entry.reported, now);
      entries.set(
        this.peerAt(entry.light.bleId).bleId,
        pending === entry.pending ? entry : { ...entry, pending },
      );
    }
    for (const peer of this.peers.values()) {
      const entry = entries.get(peer.bleId);
      if (this.closed || (peer.entry && !entry)) peer.leases.revokeAll();
      peer.entry = entry;
      if (!entry && peer.leases.isEmpty && peer.link === 'none') this.peers.delete(peer.bleId);
    }
  }

  private followRadio(ready: boolean, now: number): void {
    const { listening } = this.gate;
    for (const peer of this.peers.values()) {
      if (ready && !this.wasReady) peer.startOver();
      // An attempt's two seconds count only while the radio really listens.
      if (!this.wasListening && peer.presence.kind === 'listening')
        peer.presence = listen(now, peer.presence.failures);
    }
    if (listening !== this.wasListening) for (const watcher of this.watchers) watcher.onListening(listening);
    this.wasReady = ready;
    this.wasListening = listening;
  }

  private followAttempts(peer: Peer, need: Need | null, now: number): void {
    const { availability } = this.gate;
    if (now >= this.attemptEndsAt(peer, need)) peer.presence = expire(peer.presence, now);
    if (availability !== 'ready' && availability !== 'starting')
      peer.leases.settle(new TransportError('unavailable'));
    else if (peer.presence.kind === 'outOfRange' && !peer.leases.isEmpty)
      peer.leases.settle(new TransportError('unreachable'));
  }

  private attemptEndsAt(peer: Peer, need: Need | null): number {
    return this.gate.listening && peer.link === 'none' ? expiresAt(peer.presence, isUrgent(need)) : Infinity;
  }

  /** Runs a peer's link, and returns the times at which it next wants attention. */
  private serve(peer: Peer, need: Need | null, now: number): number[] {
    const hurried = isUrgent(need) || (now < this.attentiveUntil && this.isAttended(peer));
    return [
      peer.converse(this.leftAt === null, hurried),
      peer.needChangesAt(now),
      this.attemptEndsAt(peer, need),
      peer.entry ? lapsesAt(peer.entry.pending, peer.entry.reported) : Infinity,
      need === null ? Infinity : this.leftAt === null ? this.attentiveUntil : this.allowanceEndsAt(),
    ];
  }

  private needOf(peer: Peer, now: number): Need | null {
    const away = now < this.allowanceEndsAt() ? 'leaving' : 'background';
    const need = peer.need(this.leftAt === null ? 'foreground' : away);
    return need === 'spare' && this.isAttended(peer) ? 'screen' : need;
  }

  private scanPace(needs: ReadonlyMap<Peer, Need | null>, now: number) {
    const unlinked = [...needs].filter(([peer]) => peer.link === 'none');
    // A scan left on in the background could never be ended: the timers are frozen there.
    if (this.leftAt !== null) return unlinked.some(([, need]) => need === 'firmware') ? 'eager' : 'off';
    const isSought = ([{ presence }, need]: [Peer, Need | null]) =>
      presence.kind === 'outOfRange' ? need === 'edits' : presence.kind !== 'heard' || isUrgent(need);
    return this.watchers.size > 0 || now < this.attentiveUntil || unlinked.some(isSought) ? 'eager' : 'calm';
  }

  private publish(needs: ReadonlyMap<Peer, Need | null>): void {
    if (this.closed) return;
    const { availability } = this.gate;
    const changes: Record<string, Partial<LightEntry>> = {};
    for (const [peer, need] of needs) {
      if (!peer.entry) continue;
      const { light, pending } = peer.entry;
      const resting = availability === 'starting' && this.leftAt === null ? 'connecting' : 'disconnected';
      changes[light.id] = {
        pending,
        connection: need === null ? resting : peer.connection(this.rotation.excuses(peer)),
        light:
          peer.lastSeen && peer.lastSeen > (light.lastSeen ?? '')
            ? { ...light, lastSeen: peer.lastSeen }
            : light,
      };
    }
    this.options.ledger.change(changes);
    this.options.ledger.setBluetooth(availability);
  }

  private hear(advertisement: Advertisement): void {
    for (const watcher of this.watchers) watcher.onFound(advertisement);
    const peer = this.peers.get(advertisement.bleId);
    if (!peer) return;
    peer.hear(advertisement);
    this.reconcile();
  }

  private setForeground(foreground: boolean): void {
    if (foreground === (this.leftAt === null)) return;
    this.leftAt = foreground ? null : this.options.clock.now();
    if (foreground) {
      this.attentiveUntil = this.options.clock.now() + ATTENTION_MS;
      this.rotation.forgetLimit();
      for (const peer of this.peers.values()) peer.startOver();
      void this.gate.recheckAccess();
    }
    this.reconcile();
  }

  private allowanceEndsAt(): number {
    return (this.leftAt ?? Infinity) + this.options.phone.backgroundAllowanceMs;
  }

  private isAttended({ entry }: Peer): boolean {
    return entry !== undefined && [...this.attended].some((lightIds) => lightIds.includes(entry.light.id));
  }

  private peersOf(lightIds: readonly string[]): Peer[] {
    return [...this.peers.values()].filter(({ entry }) => entry && lightIds.includes(entry.light.id));
  }

  private peerAt(bleId: string): Peer {
    const peer =
      this.peers.get(bleId) ??
      new Peer(bleId, this.options, { onChange: this.reconcile, onDialled: this.rotation.noteDial });
    this.peers.set(bleId, peer);
    return peer;
  }

  private join<T>(members: Set<T>, member: T): Cancel {
    members.add(member);
    this.reconcile();
    return () => {
      if (members.delete(member)) this.reconcile();
    };
  }
}
