import { TransportError } from '../transport/TransportError';
import type { Lease, LeasePurpose } from './Lease';

type Claim = Readonly<{ purpose: LeasePurpose; waiters: ((error: TransportError | null) => void)[] }>;

function settle({ waiters }: Claim, error: TransportError | null): void {
  for (const waiter of waiters.splice(0)) waiter(error);
}

/** The claims on one light's link, and whoever waits on them. */
export class Leases {
  private readonly claims = new Set<Claim>();

  constructor(
    private readonly onAsked: () => void,
    private readonly onReleased: () => void,
  ) {}

  get isEmpty(): boolean {
    return this.claims.size === 0;
  }

  has(purpose: LeasePurpose): boolean {
    for (const claim of this.claims) if (claim.purpose === purpose) return true;
    return false;
  }

  grant(purpose: LeasePurpose): Lease {
    const claim: Claim = { purpose, waiters: [] };
    this.claims.add(claim);
    return {
      linked: () =>
        new Promise((resolve, reject) => {
          if (!this.claims.has(claim)) return reject(new TransportError('linkLost'));
          claim.waiters.push((error) => (error ? reject(error) : resolve()));
          this.onAsked();
        }),
      release: () => {
        this.revoke(claim);
        this.onReleased();
      },
    };
  }

  /** Answers everyone who waits: with the link, or with why there is none. */
  settle(error: TransportError | null): void {
    for (const claim of this.claims) settle(claim, error);
  }

  revokeAll(): void {
    for (const claim of this.claims) this.revoke(claim);
  }

  private revoke(claim: Claim): void {
    if (this.claims.delete(claim)) settle(claim, new TransportError('linkLost'));
  }
}
