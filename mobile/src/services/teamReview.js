/** A supervisor's calls. They need a connection, and nothing they read is kept on the phone. */
export function createTeamReview({ backend, callWithToken }, { sync }) {
  const updateStop = (stopId, changes) =>
    callWithToken((token) => backend.updateStop(token, stopId, changes));

  async function resolveStop(stopId, supervisorNote) {
    await updateStop(stopId, { status: 'resolved', supervisorNote });
    // Clears the stop's notice from this phone's JSAs.
    sync.pullNow();
  }

  return {
    getTeamReview: (params) => callWithToken((token) => backend.getTeamReview(token, params)),
    /** Loads a stop. For a supervisor, opening it is what marks it as seen. */
    openStop: ({ stopId, isSupervisor }) =>
      isSupervisor
        ? updateStop(stopId, { seen: true })
        : callWithToken((token) => backend.getStop(token, stopId)),
    resolveStop,
  };
}
