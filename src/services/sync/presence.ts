/** How long one attempt listens for its light. */
const LISTEN_MS = 2_000;
const RETRIES = 3;
const FIRST_BACKOFF_MS = 1_000;
/** A light that is heard but keeps failing is tried ever less often, down to this. */
const LONGEST_BACKOFF_MS = 60_000;
/** Several low-power scan periods: silence this long puts a "Nearby" light in doubt. */
const IDLE_SILENCE_MS = 20_000;

/** Whether a light can be reached, and where its chain of attempts stands. */
export type Presence = Readonly<
  { failures: number } & (
    | { kind: 'listening'; until: number }
    | { kind: 'heard'; at: number }
    | { kind: 'backingOff'; until: number }
    /** Not final: being heard after `until` ends it. */
    | { kind: 'outOfRange'; until: number }
  )
>;

export const listen = (now: number, failures = 0): Presence => ({
  kind: 'listening',
  until: now + LISTEN_MS,
  failures,
});

export function hear(presence: Presence, now: number): Presence {
  const resting = (presence.kind === 'backingOff' || presence.kind === 'outOfRange') && now < presence.until;
  return resting ? presence : { kind: 'heard', at: now, failures: presence.failures };
}

export function fail(presence: Presence, now: number): Presence {
  const failures = presence.failures + 1;
  const until = now + Math.min(FIRST_BACKOFF_MS * 2 ** presence.failures, LONGEST_BACKOFF_MS);
  if (failures <= RETRIES) return { kind: 'backingOff', until, failures };
  // A light that was merely absent comes back with a clean slate.
  return presence.kind === 'listening'
    ? { kind: 'outOfRange', until: now, failures: 0 }
    : { kind: 'outOfRange', until, failures };
}

/** When time alone moves this presence on. */
export function expiresAt(presence: Presence, isAwaited: boolean): number {
  if (presence.kind === 'heard') return presence.at + (isAwaited ? LISTEN_MS : IDLE_SILENCE_MS);
  return presence.kind === 'outOfRange' ? Infinity : presence.until;
}

export const expire = (presence: Presence, now: number): Presence =>
  presence.kind === 'listening' ? fail(presence, now) : listen(now, presence.failures);
