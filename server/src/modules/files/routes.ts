import { createRoute } from '@hono/zod-openapi';
import { requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeResponses } from '../../http/router.js';
import { FileRefSchema, UPLOAD_BODY } from './schemas.js';
import { uploadFile } from './uploadFile.js';

export const fileRoutes = createRouter();

fileRoutes.openapi(
  createRoute({
    operationId: 'uploadFile',
    method: 'post',
    path: '/files',
    description: 'Takes an image or a PDF of up to 10 MB. An upload is deleted unless attached within a day.',
    ...requireSignIn(),
    request: { body: UPLOAD_BODY },
    responses: describeResponses(FileRefSchema),
  }),
  async (c) => c.json(await uploadFile(c.var.context, c.req.raw), 200),
);
