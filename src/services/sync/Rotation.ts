import { chooseLinks, type Candidate, type Need } from './chooseLinks';
import { LinkLimit } from './LinkLimit';
import type { Peer } from './Peer';

/** Dialling a light that has just gone blocks the others for 5 s, so it must have been heard a moment ago. */
const FRESHLY_HEARD_MS = 450;

/** Passes the phone's few links round the lights that need one. */
export class Rotation {
  private readonly limit: LinkLimit;

  constructor(
    private readonly peers: ReadonlyMap<string, Peer>,
    maxLinks: number,
  ) {
    this.limit = new LinkLimit(maxLinks);
  }

  /** `deaf` when nothing is listening, so that having been heard at all must do. */
  assign(needs: ReadonlyMap<Peer, Need | null>, now: number, deaf: boolean): void {
    const limit = this.limit.value((bleId) => this.isBeingTried(bleId));
    const candidates = [...needs].flatMap(([{ bleId, link, presence }, need]): Candidate[] => {
      if (need === null || link === 'closing' || presence.kind !== 'heard') return [];
      return [{ bleId, need, link, failures: presence.failures, heardAt: presence.at }];
    });
    const chosen = chooseLinks(candidates, limit);

    for (const peer of needs.keys()) if (!chosen.has(peer.bleId)) peer.hangUp();
    for (const bleId of chosen) {
      const peer = this.peers.get(bleId);
      if (peer?.link !== 'none' || peer.presence.kind !== 'heard') continue;
      const hasRoom = this.count(({ link }) => link !== 'none') < limit;
      if (hasRoom && (deaf || now - peer.presence.at <= FRESHLY_HEARD_MS)) void peer.dial();
    }
  }

  readonly noteDial = (peer: Peer, connected: boolean): void => {
    if (!connected)
      return this.limit.failed(
        peer.bleId,
        this.count(({ link }) => link === 'up'),
      );
    if (this.excuses(peer))
      peer.presence = { ...peer.presence, failures: Math.max(0, peer.presence.failures - 1) };
    this.limit.connected(peer.bleId);
  };

  excuses({ bleId }: Peer): boolean {
    return this.limit.isOnTrial(bleId);
  }

  forgetLimit(): void {
    this.limit.forget();
  }

  private isBeingTried(bleId: string): boolean {
    const peer = this.peers.get(bleId);
    return peer !== undefined && peer.presence.kind !== 'outOfRange';
  }

  private count(matches: (peer: Peer) => boolean): number {
    return [...this.peers.values()].filter(matches).length;
  }
}
