import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import type { Dependencies } from './context.js';
import { ApiError } from './http/errors.js';
import { handleError } from './http/handleError.js';
import type { AppEnv } from './http/router.js';
import { trackRequests } from './http/trackRequests.js';
import { apiRoutes } from './routes.js';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

const limitJsonBody = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError: () => {
    throw new ApiError('payload_too_large', `Request body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  },
});

/** Only `readUpload` reads a multipart body, and it enforces its route's own limit. */
function isMultipart({ req }: Context): boolean {
  return /^multipart\/form-data\s*;/i.test(req.header('content-type') ?? '');
}

/** `bodyLimit` would admit these too, but only after wrapping the request in a slow web stream. */
function isKnownToBeSmall({ req }: Context): boolean {
  return req.method === 'GET' || Number(req.header('content-length')) <= MAX_JSON_BODY_BYTES;
}

export function createApp(dependencies: Dependencies) {
  const app = new Hono<AppEnv>();
  app.use(trackRequests(dependencies));
  // Requests carry bearer tokens and no cookies, so an origin grants nothing.
  app.use(cors({ maxAge: 7200 }));
  app.use(secureHeaders({ crossOriginResourcePolicy: 'cross-origin' }));
  app.use(except((c) => isMultipart(c) || isKnownToBeSmall(c), limitJsonBody));
  app.route('/', apiRoutes);
  app.notFound((c) =>
    handleError(new ApiError('not_found', `No route for ${c.req.method} ${c.req.path}`), c),
  );
  app.onError(handleError);
  return app;
}
