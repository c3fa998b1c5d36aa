import { Logger, parseCronItems, run, type RunnerOptions, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { createContext, type Dependencies } from '../context.js';
import { JOBS } from './jobs.js';

export function buildWorkerOptions(pgPool: pg.Pool, dependencies: Dependencies): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of JOBS) {
    taskList[job.name] = (payload) =>
      job.run(createContext(dependencies), payload).catch((error: unknown) => {
        dependencies.logger.error({ error, job: job.name }, 'Job failed');
        // graphile-worker stores this message, and the original can contain personal data.
        throw new Error(`Job failed: name=${job.name}`);
      });
  }
  const logger = new Logger(() => (_level, message) => dependencies.logger.debug(message));
  return { pgPool, taskList, logger, noHandleSignals: true };
}

export function startWorker(pool: pg.Pool, dependencies: Dependencies) {
  const cronItems = JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...buildWorkerOptions(pool, dependencies),
    concurrency: 3,
    parsedCronItems: parseCronItems(cronItems),
  });
}
