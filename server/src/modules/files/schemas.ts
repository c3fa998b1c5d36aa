import { z } from '@hono/zod-openapi';
import { NO_CONTENT_RESPONSES } from '../../http/router.js';

export const FileRefSchema = z.object({ key: z.uuid(), mime: z.string(), size: z.int() }).openapi('FileRef');
export type FileRef = z.infer<typeof FileRefSchema>;

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

/** The body of a route that calls `readUpload`. A zod schema would make the router buffer the whole body. */
export const UPLOAD_BODY = {
  required: true,
  content: {
    'multipart/form-data': {
      schema: { type: 'object' as const, properties: { file: BINARY_SCHEMA }, required: ['file'] },
    },
  },
};

/** The responses of a route that calls `buildDownloadResponse`. */
export const DOWNLOAD_RESPONSES = {
  200: { description: 'The file', content: { 'application/octet-stream': { schema: BINARY_SCHEMA } } },
  '4XX': NO_CONTENT_RESPONSES['4XX'],
};
