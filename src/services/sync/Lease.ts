export type LeasePriority =
  /** Outranks everything, survives the background, and has the light to itself: edits and reads wait. */
  | 'firmware'
  /** The user is waiting on this very light, to add it or see it blink. */
  | 'errand'
  /** An open screen shows the light. */
  | 'screen';

/** A claim on a light's link. While it is held, a lost link is sought again. */
export interface Lease {
  /**
   * Resolves when the link is up, at once if it is. Rejects with `TransportError` when the retries run
   * out, Bluetooth is unavailable or the lease is released. Asking again starts the retries afresh.
   */
  linked(): Promise<void>;
  release(): void;
}

export type BorrowLink = (bleId: string, priority: LeasePriority) => Lease;
