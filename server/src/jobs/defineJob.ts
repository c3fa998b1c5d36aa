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
      await db.execute(
        sql`select graphile_worker.add_job(${name}, value) from json_array_elements(${JSON.stringify(payloads)}::json)`,
      );
    },
  };
}
