const settlePromises = () => new Promise((resolve) => setImmediate(resolve));

/** A `Clock` that moves only when told to. Promises settle between timers, as they do in real time. */
export function createFakeClock(start = new Date(2027, 0, 7, 12).getTime()) {
  let now = start;
  const timers = new Set<{ at: number; run: () => void; isFrozen: () => boolean }>();

  function nextDue(limit: number) {
    let next;
    for (const timer of timers) {
      if (timer.at <= limit && (!next || timer.at < next.at) && !timer.isFrozen()) next = timer;
    }
    return next;
  }

  /** A clock with the same time, whose own timers can be counted and frozen. */
  const branch = (isFrozen = () => false) => ({
    now: () => now,
    after(delayMs: number, run: () => void) {
      const timer = { at: now + Math.max(0, delayMs), run, isFrozen };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    timerCount: () => [...timers].filter((timer) => timer.isFrozen === isFrozen).length,
  });

  async function runUntil(limit: number, isDone: () => unknown) {
    await settlePromises();
    while (!isDone()) {
      const timer = nextDue(limit);
      if (!timer) {
        now = limit;
        return;
      }
      timers.delete(timer);
      now = Math.max(now, timer.at);
      timer.run();
      await settlePromises();
    }
  }

  const clock = {
    ...branch(),
    branch,
    /** Skips ahead at once, as a sleeping phone does. Timers that fell due run late. */
    jump: (ms: number) => void (now += ms),
    advance: (ms: number) => runUntil(now + ms, () => false),
    /** Advances until the condition holds, and returns how long that took. */
    async until(isDone: () => unknown, withinMs = 60_000) {
      const from = now;
      await runUntil(now + withinMs, isDone);
      if (!isDone()) throw new Error(`Not within ${withinMs} ms: ${isDone}`);
      return now - from;
    },
    /** Advances until the promise settles, and settles as it did. */
    async finish<T>(promise: Promise<T>, withinMs = 60_000) {
      let settled = false;
      const mark = () => (settled = true);
      promise.then(mark, mark);
      await clock.until(() => settled, withinMs);
      return promise;
    },
  };
  return clock;
}
