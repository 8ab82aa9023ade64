export type LeasePurpose =
  /** Outranks everything, survives the background, and has the light to itself: edits and reads wait. */
  | 'firmware'
  /** A first meeting. It survives the background, as which Android counts its pairing dialog. */
  | 'pairing'
  | 'blink'
  /** Energy is read every 2 s, and the history kept up to the minute. */
  | 'energy';

/** A claim on a light's link. While it is held, a lost link is sought again. */
export interface Lease {
  /**
   * Resolves when the link is up, at once if it is. Rejects with `TransportError` when the retries run
   * out, Bluetooth is unavailable or the lease is released. Asking again starts the retries afresh.
   */
  linked(): Promise<void>;
  release(): void;
}

export type BorrowLink = (bleId: string, purpose: LeasePurpose) => Lease;
