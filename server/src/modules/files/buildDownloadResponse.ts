import { Readable } from 'node:stream';
import type { Context } from '../../context.js';
import type { FileRef } from './schemas.js';
import type { ByteRange } from './storage.js';

/** Undefined unless `header` is one byte range; RFC 9110 lets a server ignore any other. */
function parseByteRange(header: string, size: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (first) return { start: Number(first), end: Math.min(last ? Number(last) : size, size - 1) };
  return last ? { start: Math.max(size - Number(last), 0), end: size - 1 } : undefined;
}

/** Streams `file`, or the part that `rangeHeader` names. The caller has authorized the read. */
export async function buildDownloadResponse(
  { storage }: Context,
  { key, mime, size }: FileRef,
  rangeHeader = '',
): Promise<Response> {
  const range = parseByteRange(rangeHeader, size);
  if (range && range.start > range.end) {
    return new Response(null, { status: 416, headers: { 'Content-Range': `bytes */${size}` } });
  }
  return new Response(Readable.toWeb(await storage.readFile(key, range)) as ReadableStream, {
    status: range ? 206 : 200,
    headers: {
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'no-store',
      'Content-Disposition': 'attachment',
      'Content-Type': mime,
      'Content-Length': String(range ? range.end - range.start + 1 : size),
      ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${size}` }),
    },
  });
}
