import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Busboy } from '@fastify/busboy';
import { ApiError, createFieldError } from '../../http/errors.js';

const FIELD_NAME = 'file';

/** The allowance for boundaries, part headers and other fields. */
const MAX_OVERHEAD_BYTES = 64 * 1024;

function createSizeError(maxBytes: number): ApiError {
  return createFieldError('payload_too_large', FIELD_NAME, `File exceeds maxBytes=${maxBytes}`);
}

async function* readLimitedBody(request: Request, maxBytes: number) {
  const maxBodyBytes = maxBytes + MAX_OVERHEAD_BYTES;
  if (Number(request.headers.get('content-length')) > maxBodyBytes) throw createSizeError(maxBytes);
  // Cancelling the body would close the socket before the error response is sent.
  const chunks: AsyncIterable<Uint8Array> | undefined = request.body?.values({ preventCancel: true });
  let byteCount = 0;
  for await (const chunk of chunks ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) throw createSizeError(maxBytes);
    yield chunk;
  }
}

async function pipeFileField(request: Request, maxBytes: number, output: PassThrough): Promise<void> {
  const parser = new Busboy({
    headers: { 'content-type': request.headers.get('content-type') ?? '' },
    limits: { files: 1, fileSize: maxBytes },
    isPartAFile: (fieldName) => fieldName === FIELD_NAME,
  });
  let hasFile = false;
  parser.on('file', (_fieldName, file) => {
    hasFile = true;
    file.on('limit', () => output.destroy(createSizeError(maxBytes)));
    file.on('error', (error) => output.destroy(convertToUploadError(error)));
    file.pipe(output);
  });
  output.on('error', (error) => parser.destroy(error));
  await pipeline(readLimitedBody(request, maxBytes), parser);
  if (!hasFile) throw new Error(`Missing field: ${FIELD_NAME}`);
}

function convertToUploadError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  return createFieldError('validation_failed', FIELD_NAME, `Invalid multipart body: ${error.message}`);
}

/**
 * Streams the multipart field `file`. The stream fails with an ApiError, and reading stops, as soon as
 * the body is malformed or the file exceeds `maxBytes`.
 */
export function readUpload(request: Request, maxBytes: number): Readable {
  const output = new PassThrough();
  // An error can precede the caller's first read, which then receives it.
  output.on('error', () => undefined);
  pipeFileField(request, maxBytes, output).catch((error: Error) =>
    output.destroy(convertToUploadError(error)),
  );
  return output;
}
