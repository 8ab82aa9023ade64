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
  private trial: Readonly<{ bleId: string; limit: number }> | null = null;
  private lastFailedBeside: number | null = null;

  constructor(private readonly ceiling: number) {
    this.learned = ceiling;
  }

  get value(): number {
    return this.trial?.limit ?? this.learned;
  }

  /** The light whose failure may have been the phone's. */
  get suspect(): string | null {
    return this.trial?.bleId ?? null;
  }

  failed(bleId: string, otherLinks: number): void {
    const telling =
      otherLinks >= FEWEST_KNOWN_LINKS || (otherLinks > 0 && otherLinks === this.lastFailedBeside);
    this.lastFailedBeside = otherLinks;
    if (this.suspect === bleId) this.endTrial();
    else if (telling) this.trial ??= { bleId, limit: Math.min(otherLinks, this.learned) };
  }

  connected(bleId: string): void {
    this.lastFailedBeside = null;
    if (this.suspect !== bleId) return;
    this.learned = this.value;
    this.endTrial();
  }

  endTrial(): void {
    this.trial = null;
  }

  forget(): void {
    this.learned = this.ceiling;
    this.endTrial();
  }
}
