import type { Cancel, Clock } from '../phone/clock';
import { TransportError, type TransportFault } from './TransportError';

/** Dozens of round trips, and still sooner than a phone notices that a light has lost power. */
export const CALL_DEADLINE_MS = 4_000;
export const CONNECT_DEADLINE_MS = 5_000;

/** The life of one link. Once it is cut, by hand or by a missed deadline, every call on it fails. */
export class Lifeline {
  private readonly listeners = new Set<(error: TransportError) => void>();
  private ending: TransportError | null = null;

  constructor(private readonly clock: Clock) {}

  get isCut(): boolean {
    return this.ending !== null;
  }

  /** Called at once if the line is already cut. */
  onCut(listener: (error: TransportError) => void): Cancel {
    if (this.ending) listener(this.ending);
    else this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  cut(fault: TransportFault): void {
    if (this.ending) return;
    this.ending = new TransportError(fault);
    for (const listener of this.listeners) listener(this.ending);
    this.listeners.clear();
  }

  async guard<T>(call: () => Promise<T>, deadlineMs = CALL_DEADLINE_MS): Promise<T> {
    if (this.ending) throw this.ending;
    const cleanUps = [this.clock.after(deadlineMs, () => this.cut('timedOut'))];
    try {
      return await new Promise<T>((resolve, reject) => {
        cleanUps.push(this.onCut(reject));
        call().then(resolve, reject);
      });
    } finally {
      for (const cleanUp of cleanUps) cleanUp();
    }
  }
}
