import { MINUTE } from './clock.js';
import { repeat } from './repeat.js';

const CHECK_EVERY_MS = 2000;
// A process that dies mid-job is taken over when its lease runs out.
const LEASE_MS = MINUTE;

async function claim({ db, clock }, job) {
  const now = clock.now();
  const claimed = await db
    .insertInto('jobRuns')
    .values({ name: job.name, dueAt: now + LEASE_MS })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({ dueAt: now + LEASE_MS })
        .where(eb =>
          eb.or([
            eb('jobRuns.dueAt', '<=', now),
            // The machine's clock was set back.
            eb('jobRuns.dueAt', '>', now + job.everyMs + 2 * LEASE_MS),
          ]),
        ),
    )
    .returning('name')
    .executeTakeFirst();
  return Boolean(claimed);
}

/** Runs the job unless it is not due or another process has it. */
export async function runIfDue(context, job) {
  if (await claim(context, job)) {
    await job.run(context);
    await context.db
      .updateTable('jobRuns')
      .set({ dueAt: context.clock.now() + job.everyMs })
      .where('name', '=', job.name)
      .execute();
  }
}

/** Each job has its own loop, so a slow one delays no other. Returns a stop. */
export function startJobs(context, jobs) {
  const stops = jobs.map(job =>
    repeat(() => runIfDue(context, job), {
      pauseMs: CHECK_EVERY_MS,
      log: context.log,
      name: job.name,
    }),
  );
  return () => Promise.all(stops.map(stop => stop()));
}
