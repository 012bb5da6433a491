/**
 * Wraps `operation` so that it never runs concurrently. Calls made during a run share one further run,
 * so each caller's promise settles with a run that started after its call.
 */
export function coalesceCalls(operation) {
  let currentRun = null;
  let nextRun = null;

  function startRun() {
    nextRun = null;
    currentRun = operation().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () => {
    if (nextRun) return nextRun;
    if (!currentRun) return startRun();
    nextRun = currentRun.then(startRun, startRun);
    return nextRun;
  };
}
