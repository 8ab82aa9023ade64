/** Most phones hold seven links, and the owner's watch or headphones may want one. */
export const MAX_LINKS = 6;
/** Failing with fewer links than any phone is known to hold is more likely chance, unless it repeats. */
const FEWEST_KNOWN_LINKS = 3;

/**
 * Learns how many links this phone holds. A connect past the limit only hangs, as one to a faulty light
 * does, so a lower limit is kept only if the same light then connects with one link fewer.
 */
export class LinkLimit {
  private learned: number;
  /** By Bluetooth id: the limit under which a light that failed is to be tried next. */
  private readonly trials = new Map<string, number>();
  private lastFailedBeside: number | null = null;

  constructor(private readonly ceiling: number) {
    this.learned = ceiling;
  }

  /** A trial costs the others a link, so it counts only while its light is being tried. */
  value(isBeingTried: (bleId: string) => boolean): number {
    const running = [...this.trials].filter(([bleId]) => isBeingTried(bleId));
    return Math.min(this.learned, ...running.map(([, limit]) => limit));
  }

  /** Whether this light's last failure may have been the phone's. */
  isOnTrial(bleId: string): boolean {
    return this.trials.has(bleId);
  }

  failed(bleId: string, otherLinks: number): void {
    const telling =
      otherLinks >= FEWEST_KNOWN_LINKS || (otherLinks > 0 && otherLinks === this.lastFailedBeside);
    this.lastFailedBeside = otherLinks;
    if (!this.trials.delete(bleId) && telling) this.trials.set(bleId, otherLinks);
  }

  connected(bleId: string): void {
    this.lastFailedBeside = null;
    this.learned = this.value((tried) => tried === bleId);
    this.trials.delete(bleId);
  }

  forget(): void {
    this.learned = this.ceiling;
    this.trials.clear();
  }
}
