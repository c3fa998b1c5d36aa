import { Hono } from 'hono';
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

function isMultipart(contentType = ''): boolean {
  return /^multipart\/form-data\s*;/i.test(contentType);
}

export function createApp(dependencies: Dependencies) {
  const app = new Hono<AppEnv>();
  app.use(trackRequests(dependencies));
  // Requests carry bearer tokens and no cookies, so an origin grants nothing.
  app.use(cors({ maxAge: 7200 }));
  app.use(secureHeaders({ crossOriginResourcePolicy: 'cross-origin' }));
  // Only `readUpload` reads a multipart body, and it enforces its route's own limit.
  app.use(except((c) => isMultipart(c.req.header('content-type')), limitJsonBody));
  app.route('/', apiRoutes);
  app.notFound((c) =>
    handleError(new ApiError('not_found', `No route for ${c.req.method} ${c.req.path}`), c),
  );
  app.onError(handleError);
  return app;
}
