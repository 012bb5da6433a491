import { Logger, run } from 'graphile-worker';
import { createPool } from '../database/pool.js';
import { sendAlertEmail } from '../services/alertEmail.js';
import { escalateUnseenStops } from '../services/alerts.js';

const JOB_CONCURRENCY = 4;
// A sweep, not a job per stop: it needs no state, so a crashed run is made good a minute later.
const CRONTAB = '* * * * * escalateUnseenStops ?max=1';

export function createTaskList(context) {
  return {
    sendAlertEmail: ({ alertId }) => sendAlertEmail(context, alertId),
    escalateUnseenStops: () => escalateUnseenStops(context),
  };
}

export function createJobLogger(logger) {
  return new Logger(
    () => (level, message) => (level === 'error' ? logger.warn(message) : logger.debug(message)),
  );
}

/** Runs background jobs on their own pool, so that they never take a connection from an upload. */
export async function startJobRunner(context) {
  const { settings, logger } = context;
  const pool = createPool({ databaseUrl: settings.databaseUrl, logger });
  const runner = await run({
    pgPool: pool,
    taskList: createTaskList(context),
    crontab: CRONTAB,
    concurrency: JOB_CONCURRENCY,
    logger: createJobLogger(logger),
    noHandleSignals: true,
  });
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
