import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { createPool } from '../database/pool.js';
import { requeueAlertEmails, sendAlertEmail } from '../services/alertEmail.js';
import { escalateUnseenStops } from '../services/alerts.js';

const RESTART_DELAY_MS = 1000;

// Sweeps need no state, so a failed run is made good a minute later. Their priority puts them before e-mails.
const CRONTAB = `
* * * * * escalateUnseenStops ?max=1&priority=-1
* * * * * requeueAlertEmails ?max=1&priority=-1`;

// Unbatched, a failure to record a job's result is an unhandled rejection, which ends the process.
// Batched, it only stops the runner.
const WORKER_OPTIONS = { concurrentJobs: 4, completeJobBatchDelay: 0, failJobBatchDelay: 0 };

/** Returns the graphile-worker options that run Midrail's tasks on `context.pool`. */
export function createRunnerOptions(context) {
  const { pool, logger } = context;
  return {
    pgPool: pool,
    taskList: {
      sendAlertEmail: ({ alertId }) => sendAlertEmail(context, alertId),
      requeueAlertEmails: () => requeueAlertEmails(context),
      escalateUnseenStops: () => escalateUnseenStops(context),
    },
    crontab: CRONTAB,
    preset: { worker: WORKER_OPTIONS },
    logger: new Logger(() => (level, message) => logger[level === 'error' ? 'warn' : 'debug'](message)),
    noHandleSignals: true,
  };
}

/** Keeps a runner going until `signal` aborts. A runner stops itself when it loses the database during a job. */
async function superviseRunner(context, signal) {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await run(createRunnerOptions(context));
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) await runner.stop();
    } catch (error) {
      context.logger.warn({ err: error }, 'Job runner failed');
    }
    if (!signal.aborted) await delay(RESTART_DELAY_MS);
  }
}

/** Runs background jobs on their own pool, so that they never take a connection from an upload. */
export function startJobRunner(context) {
  const pool = createPool({ databaseUrl: context.settings.databaseUrl, logger: context.logger });
  const abortController = new AbortController();
  const supervision = superviseRunner({ ...context, pool }, abortController.signal);
  return {
    async stop() {
      abortController.abort();
      await supervision;
      await pool.end();
    },
  };
}
