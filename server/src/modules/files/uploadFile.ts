import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { UserContext } from '../../context.js';
import { createFieldError } from '../../http/errors.js';
import { consumeAttempt } from '../../http/rateLimiters.js';
import { storeFile } from './files.js';
import { readUpload } from './readUpload.js';
import type { FileRef } from './schemas.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
const MAX_INPUT_PIXELS = 110_000_000;
const MAX_IMAGE_DIMENSION = 4096;

/** Re-encoding drops all metadata, including the location, and proves that the image decodes. */
function removeImageMetadata(content: Buffer): Promise<Buffer> {
  return sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
    .resize(MAX_IMAGE_DIMENSION, MAX_IMAGE_DIMENSION, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch((error: Error) => {
      throw createFieldError('unsupported_media_type', 'file', `Cannot decode image: ${error.message}`);
    });
}

export async function uploadFile(context: UserContext, request: Request): Promise<FileRef> {
  await consumeAttempt(context.rateLimiters.uploads, context.currentUser.id);
  const content = await buffer(readUpload(request, MAX_FILE_BYTES));
  const mime = (await fileTypeFromBuffer(content))?.mime ?? 'unknown';
  const isImage = IMAGE_MIME_TYPES.includes(mime);
  if (!isImage && mime !== 'application/pdf') {
    throw createFieldError('unsupported_media_type', 'file', `Expected an image or a PDF: mime=${mime}`);
  }
  return storeFile(context, mime, Readable.from(isImage ? await removeImageMetadata(content) : content));
}
