import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestOrganization } from '../../../test/factories.js';
import { postFile, sendRawRequest, TEST_PDF, uploadTestFile } from '../../../test/fileFactories.js';
import { advanceTime, anonymousClient, dependencies, runPendingJobs } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { HOUR_MS } from '../../utils/time.js';
import { buildDownloadResponse } from './buildDownloadResponse.js';
import { deleteUnattachedFilesJob } from './jobs.js';
import { MAX_FILE_BYTES } from './uploadFile.js';

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
let admin;

beforeAll(async () => {
  ({ admin } = await createTestOrganization());
});

const buildPartHeader = (name) =>
  `--x\r\nContent-Disposition: form-data; name="${name}"; filename="a"\r\n\r\n`;
const readStoredFile = async (key) => buffer(await dependencies.storage.readFile(key));
const createImage = () => sharp({ create: { width: 40, height: 20, channels: 3, background: 'red' } });

function postBody(path, contentType, body) {
  return sendRawRequest(admin, path, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
    duplex: 'half',
  });
}

function createInfiniteBody(prefix) {
  const body = {
    byteCount: 0,
    stream: new ReadableStream({
      start: (controller) => controller.enqueue(Buffer.from(prefix)),
      pull(controller) {
        body.byteCount += 65_536;
        controller.enqueue(Buffer.alloc(65_536));
      },
    }),
  };
  return body;
}

describe('POST /files', () => {
  it('stores a PDF unchanged and returns its FileRef', async () => {
    const file = await uploadTestFile(admin);
    expect(file).toEqual({ key: expect.any(String), mime: 'application/pdf', size: TEST_PDF.length });
    expect(await readStoredFile(file.key)).toEqual(TEST_PDF);
  });

  it('detects the type from the content', async () => {
    expect(await uploadTestFile(admin, await createImage().png().toBuffer())).toMatchObject({
      mime: 'image/png',
    });
  });

  it('removes EXIF data and applies its orientation', async () => {
    const photo = createImage()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
    const { key } = await uploadTestFile(admin, await photo.jpeg().toBuffer());
    const { exif, width, height } = await sharp(await readStoredFile(key)).metadata();
    expect({ exif, width, height }).toEqual({ exif: undefined, width: 20, height: 40 });
  });

  it.each([
    ['text', Buffer.from('Name,Number')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['an empty file', Buffer.alloc(0)],
    ['a corrupt JPEG', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ])('returns 415 for %s', async (_name, content) => {
    expect((await postFile(admin, content)).status).toBe(415);
  });

  it.each([
    [200, MAX_FILE_BYTES],
    [413, MAX_FILE_BYTES + 1],
  ])('returns %i for %i bytes', async (expectedStatus, size) => {
    expect((await postFile(admin, Buffer.concat([TEST_PDF], size))).status).toBe(expectedStatus);
  });

  it.each(['file', 'other'])('stops reading an infinite field named %s at the limit', async (name) => {
    const body = createInfiniteBody(buildPartHeader(name));
    expect((await postBody('/files', MULTIPART_TYPE, body.stream)).status).toBe(413);
    expect(body.byteCount).toBeLessThan(MAX_FILE_BYTES * 1.1);
  });

  it.each([
    ['a missing field', MULTIPART_TYPE, `${buildPartHeader('other')}a\r\n--x--`],
    ['a truncated body', MULTIPART_TYPE, `${buildPartHeader('file')}%PDF-1.4`],
    ['a truncated part header', MULTIPART_TYPE, '--x\r\nContent-Dispo'],
    ['an empty body', MULTIPART_TYPE, undefined],
    ['a missing boundary', 'multipart/form-data', 'a'],
  ])('returns 400 for %s', async (_name, contentType, body) => {
    const response = await postBody('/files', contentType, body);
    expect(await response.json()).toMatchObject({
      code: 'validation_failed',
      fields: { file: expect.any(String) },
    });
  });

  it('returns 401 without a token', async () => {
    expect((await postFile(anonymousClient, TEST_PDF)).status).toBe(401);
  });
});

it('does not read a multipart body sent to a JSON route', async () => {
  const body = createInfiniteBody(buildPartHeader('file'));
  expect((await postBody('/sites', MULTIPART_TYPE, body.stream)).status).toBe(415);
  expect(body.byteCount).toBeLessThan(1024 * 1024);
});

it('limits a JSON body to 1 MB', async () => {
  expect((await admin.post('/sites', { name: 'a'.repeat(1024 * 1024) })).status).toBe(413);
});

describe('buildDownloadResponse', () => {
  it.each([
    ['bytes=0-3', 206, '%PDF'],
    ['bytes=-6', 206, '%%EOF\n'],
    [`bytes=${TEST_PDF.length - 4}-`, 206, 'EOF\n'],
    ['bytes=0-9999', 206, TEST_PDF.toString()],
    ['bytes=9999-', 416, ''],
    ['bytes=0-1,4-5', 200, TEST_PDF.toString()],
  ])('answers Range %s with %i', async (range, expectedStatus, expectedText) => {
    const response = await buildDownloadResponse(
      createContext(dependencies),
      await uploadTestFile(admin),
      range,
    );
    expect([response.status, await response.text()]).toEqual([expectedStatus, expectedText]);
  });
});

describe('cleanup', () => {
  async function readAfterCleanup(ageMs) {
    const { key } = await uploadTestFile(admin);
    advanceTime(ageMs);
    await deleteUnattachedFilesJob.run(createContext(dependencies), {});
    await runPendingJobs();
    return readStoredFile(key);
  }

  it('keeps an unattached upload for a day', async () => {
    expect(await readAfterCleanup(23 * HOUR_MS)).toEqual(TEST_PDF);
  });

  it('deletes an older unattached upload', async () => {
    await expect(readAfterCleanup(25 * HOUR_MS)).rejects.toThrow('ENOENT');
  });
});
