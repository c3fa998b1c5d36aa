import { randomUUID } from 'node:crypto';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { createContext, type Dependencies } from '../context.js';
import type { AppEnv } from './router.js';

/** Creates each request's context with its id, and logs the outcome. The URL can hold names or signatures, so only its pattern is logged. */
export function trackRequests(dependencies: Dependencies) {
  return createMiddleware<AppEnv>(async (c, next) => {
    const startMs = performance.now();
    const requestId = randomUUID();
    const logger = dependencies.logger.child({ requestId });
    c.set('publicContext', createContext({ ...dependencies, logger }));
    c.header('X-Request-Id', requestId);
    c.header('Cache-Control', 'no-store');
    await next();
    const durationMs = Math.round(performance.now() - startMs);
    logger.info(
      { method: c.req.method, route: routePath(c), status: c.res.status, durationMs },
      'Request completed',
    );
  });
}
