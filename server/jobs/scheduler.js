import { Cron } from 'croner';
import { MINUTE_MS, instantAt } from '../instants.js';

// A job whose process died or whose run failed is due again after this long.
const CLAIM_MS = 10 * MINUTE_MS;

/**
 * Each job's next time is a row in the database, which one process claims by a conditional write. So a job runs once
 * however many processes there are, and once after downtime. A run that outlasts its claim may overlap with another.
 */
export function createScheduler({ db, clock, log }) {
  const jobs = new Map();
  const stopping = new AbortController();
  let ticker = null;
  let running = Promise.resolve();

  function claim(name, now) {
    const dueAt = instantAt(now + CLAIM_MS);
    return db
      .insertInto('jobs')
      .values({ name, dueAt })
      .onConflict((conflict) =>
        conflict.column('name').doUpdateSet({ dueAt }).where('jobs.dueAt', '<=', instantAt(now)),
      )
      .returning('name')
      .executeTakeFirst();
  }

  async function runIfDue(name, { times, run }) {
    const now = clock.now();
    if (!(await claim(name, now))) return;
    await run(now, stopping.signal);
    // A run that was cut short is due again at once, for another process or the next start.
    const dueAt = instantAt(stopping.signal.aborted ? now : times.nextRun(new Date(now)));
    await db.updateTable('jobs').set({ dueAt }).where('name', '=', name).execute();
  }

  function runDue() {
    running = running.then(async () => {
      for (const [name, job] of jobs) {
        await runIfDue(name, job).catch((err) => log.error({ err, job: name }, 'job failed'));
      }
    });
    return running;
  }

  return {
    /**
     * @param {string} pattern A cron pattern, in UTC.
     * @param {(now: number, stopping: AbortSignal) => Promise<unknown>} run A long one returns early when the server stops.
     */
    schedule(name, pattern, run) {
      jobs.set(name, { times: new Cron(pattern, { timezone: 'UTC' }), run });
    },
    runDue,
    start() {
      ticker = new Cron('* * * * *', { protect: true }, runDue);
      runDue();
    },
    async stop() {
      ticker?.stop();
      stopping.abort();
      await running;
    },
  };
}
