/** A phone clock that moves only when told to. Timers follow elapsed time, not the wall time. */
export function createManualClock(startMs = Date.now()) {
  const timers = new Set();
  let wallOffsetMs = startMs;
  let elapsedMs = 0;

  const findNextTimer = (untilMs) =>
    [...timers].filter((timer) => timer.dueMs <= untilMs).sort((left, right) => left.dueMs - right.dueMs)[0];

  return {
    now: () => wallOffsetMs + elapsedMs,
    setTimeout(callback, delayMs) {
      const timer = { callback, dueMs: elapsedMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    clearAllTimers: () => timers.clear(),
    /** Changes the wall time without firing timers, as a user does in the phone's settings. */
    setWallTime(timeMs) {
      wallOffsetMs = timeMs - elapsedMs;
    },
    /** Fires each timer that falls due, and waits for the promise that its callback returns. */
    async advanceTime(durationMs) {
      const untilMs = elapsedMs + durationMs;
      for (let timer = findNextTimer(untilMs); timer; timer = findNextTimer(untilMs)) {
        timers.delete(timer);
        elapsedMs = Math.max(elapsedMs, timer.dueMs);
        await timer.callback();
      }
      elapsedMs = Math.max(elapsedMs, untilMs);
    },
  };
}
