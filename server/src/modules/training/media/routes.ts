import { createRoute, z } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../../http/requirePermission.js';
import { createRouter, describeResponses } from '../../../http/router.js';
import { IdSchema, InstantSchema } from '../../../http/schemas.js';
import { buildDownloadResponse } from '../../files/buildDownloadResponse.js';
import { DOWNLOAD_RESPONSES, FileRefSchema, UPLOAD_BODY } from '../../files/schemas.js';
import { createMediaLink, resolveMediaLink } from './mediaLinks.js';
import { uploadMedia } from './uploadMedia.js';

const KeyParamsSchema = z.object({ key: IdSchema });
const LinkParameterSchema = z
  .string()
  .regex(/^[\w-]{0,100}$/)
  .optional();
const LinkQuerySchema = z.object({ expires: LinkParameterSchema, signature: LinkParameterSchema });
const MediaLinkSchema = z.object({ url: z.string(), expiresAt: InstantSchema }).openapi('MediaLink', {
  description: "url is relative to the API's base URL, which a proxy hides from the server.",
});

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
  createRoute({
    operationId: 'uploadMedia',
    method: 'post',
    path: '/media',
    description:
      'Takes an MP4, MP3, M4A or PDF of up to 500 MB. An upload is deleted unless a course uses it within a day.',
    ...requirePermission('training.manage'),
    request: { body: UPLOAD_BODY },
    responses: describeResponses(FileRefSchema),
  }),
  async (c) => c.json(await uploadMedia(c.var.context, c.req.raw), 200),
);

mediaRoutes.openapi(
  createRoute({
    operationId: 'getMediaLink',
    method: 'get',
    path: '/media/{key}/link',
    ...requireSignIn(),
    request: { params: KeyParamsSchema },
    responses: describeResponses(MediaLinkSchema),
  }),
  async (c) => c.json(await createMediaLink(c.var.context, c.req.valid('param').key), 200),
);

mediaRoutes.openapi(
  createRoute({
    operationId: 'downloadMedia',
    method: 'get',
    path: '/media/{key}',
    description: 'The target of a media link. Supports the Range header.',
    request: { params: KeyParamsSchema, query: LinkQuerySchema },
    responses: DOWNLOAD_RESPONSES,
  }),
  async (c) => {
    const context = c.var.publicContext;
    const file = await resolveMediaLink(context, c.req.valid('param').key, c.req.valid('query'));
    return buildDownloadResponse(context, file, c.req.header('range'));
  },
);
