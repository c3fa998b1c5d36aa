import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, z } from '@hono/zod-openapi';
import type { Context, UserContext } from '../context.js';
import { ERROR_STATUSES } from './errorCodes.js';
import { ApiError } from './errors.js';

export interface AppEnv {
  Bindings: Partial<HttpBindings>;
  Variables: {
    publicContext: Context;
    /** Set by `requireSignIn` and `requirePermission`. */
    context: UserContext;
    /** Set by `requireEventSyncToken`. */
    authSessionEndedAt: Date | null;
  };
}

export function createRouter() {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      const entries = result.error.issues
        .slice(0, 20)
        .map((issue) => [issue.path.join('.') || result.target, issue.message] as const);
      const summary = entries.map(([field, message]) => `${field}: ${message}`).join('; ');
      throw new ApiError('validation_failed', summary, Object.fromEntries(entries));
    },
  });
}

const ErrorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).openapi('ErrorCode'),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .openapi('ErrorResponse');

const ERROR_RESPONSES = {
  '4XX': { description: 'Refused', content: { 'application/json': { schema: ErrorSchema } } },
};

export function describeBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeResponses<Schema extends z.ZodType>(schema: Schema) {
  return { 200: { description: 'Success', content: { 'application/json': { schema } } }, ...ERROR_RESPONSES };
}

export const NO_CONTENT_RESPONSES = { 204: { description: 'Success' }, ...ERROR_RESPONSES };
