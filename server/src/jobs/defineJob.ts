import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../context.js';

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab pattern in UTC, for a recurring job. */
  schedule?: string;
  /** Retried with backoff when it throws, so it must be safe to repeat. */
  handle: (context: Context, payload: Payload) => Promise<void>;
}

export function defineJob<Payload>({ name, payloadSchema, schedule, handle }: JobDefinition<Payload>) {
  return {
    name,
    schedule,
    run: (context: Context, payload: unknown) => handle(context, payloadSchema.parse(payload)),
    /** Uses the caller's transaction, so the job exists only if that commits. */
    async enqueue({ db }: Context, ...payloads: Payload[]): Promise<void> {
      if (payloads.length === 0) return;
      const specs = JSON.stringify(payloads.map((payload) => ({ identifier: name, payload })));
      await db.execute(
        sql`select from graphile_worker.add_jobs(array(select json_populate_recordset(null::graphile_worker.job_spec, ${specs})))`,
      );
    },
  };
}
