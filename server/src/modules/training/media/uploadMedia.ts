import { Readable } from 'node:stream';
import { fileTypeFromBuffer } from 'file-type';
import type { UserContext } from '../../../context.js';
import type { CourseModule } from '../../../db/schema/training.js';
import { createFieldError } from '../../../http/errors.js';
import { consumeAttempt } from '../../../http/rateLimiters.js';
import { storeFile } from '../../files/files.js';
import { readUpload } from '../../files/readUpload.js';
import type { FileRef } from '../../files/schemas.js';

export const MAX_MEDIA_BYTES = 500 * 1024 * 1024;

/** What file-type needs to detect a format. */
const SAMPLE_BYTES = 4100;

/** A `video` module plays audio too. */
export const MODULE_KINDS_BY_MIME: Record<string, CourseModule['kind']> = {
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'audio/mpeg': 'video',
  'audio/mp4': 'video',
  'audio/x-m4a': 'video',
  'application/pdf': 'doc',
};

async function readSample(content: Readable): Promise<Buffer> {
  const chunks: AsyncIterable<Buffer> = content.iterator({ destroyOnReturn: false });
  let sample = Buffer.alloc(0);
  for await (const chunk of chunks) {
    sample = Buffer.concat([sample, chunk]);
    if (sample.length >= SAMPLE_BYTES) break;
  }
  return sample;
}

async function* prependSample(sample: Buffer, remainder: AsyncIterable<Buffer>) {
  yield sample;
  yield* remainder;
}

export async function uploadMedia(context: UserContext, request: Request): Promise<FileRef> {
  await consumeAttempt(context.rateLimiters.uploads, context.currentUser.id);
  const content = readUpload(request, MAX_MEDIA_BYTES);
  const sample = await readSample(content);
  const mime = (await fileTypeFromBuffer(sample))?.mime ?? 'unknown';
  if (!MODULE_KINDS_BY_MIME[mime]) {
    const error = createFieldError(
      'unsupported_media_type',
      'file',
      `Expected MP4, MP3, M4A or PDF: mime=${mime}`,
    );
    content.destroy(error);
    throw error;
  }
  return storeFile(context, mime, Readable.from(prependSample(sample, content)));
}
