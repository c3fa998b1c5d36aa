import { beforeEach, describe, expect, it } from 'vitest';
import { expectSuccess } from '../../../../test/factories.js';
import { postFile, sendRawRequest, TEST_PDF, uploadTestFile } from '../../../../test/fileFactories.js';
import { createHrWorkplace } from '../../../../test/hrFactories.js';
import { advanceTime, app } from '../../../../test/testServer.js';
import { buildMediaContent, publishTestCourse } from '../../../../test/trainingFactories.js';
import { MINUTE_MS } from '../../../utils/time.js';
import { MAX_FILE_BYTES } from '../../files/uploadFile.js';
import { MAX_MEDIA_BYTES } from './uploadMedia.js';

let hr, manager, employee;

beforeEach(async () => {
  ({ hr, manager, employee } = await createHrWorkplace());
});

describe('POST /media', () => {
  it.each([
    ['video/mp4', buildMediaContent()],
    ['audio/x-m4a', buildMediaContent('M4A ')],
    ['audio/mpeg', Buffer.alloc(5000, 'fffb9064', 'hex')],
    ['application/pdf', TEST_PDF],
  ])('detects %s from the content', async (mime, content) => {
    expect((await postFile(hr, content, '/media')).body).toMatchObject({ mime, size: content.length });
  });

  it.each([0, 200_000])('returns 415 for %i bytes of another type', async (size) => {
    expect((await postFile(hr, Buffer.alloc(size, 'text'), '/media')).status).toBe(415);
  });

  it('accepts a file over the attachment limit', async () => {
    const size = MAX_FILE_BYTES + 1;
    expect((await postFile(hr, buildMediaContent('isom', size), '/media')).body.size).toBe(size);
  });

  it('returns 413 for a declared length over the limit', async () => {
    const headers = {
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': String(2 * MAX_MEDIA_BYTES),
    };
    expect((await sendRawRequest(hr, '/media', { method: 'POST', headers, body: '' })).status).toBe(413);
  });

  it('returns 403 without training.manage', async () => {
    expect((await postFile(employee, TEST_PDF, '/media')).status).toBe(403);
  });
});

describe('links', () => {
  let course, key, url;
  const fetchMedia = (path, headers = {}) => app.request(path, { headers }, {});

  beforeEach(async () => {
    course = await publishTestCourse(hr);
    key = course.modules[0].mediaKey;
    ({ url } = await expectSuccess(employee.get(`/media/${key}/link`)));
  });

  it('serves the uploaded bytes without a bearer token', async () => {
    const response = await fetchMedia(url);
    expect(Buffer.from(await response.arrayBuffer()).equals(buildMediaContent())).toBe(true);
  });

  it('serves a byte range', async () => {
    const response = await fetchMedia(url, { range: 'bytes=4-11' });
    expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual([
      206,
      'bytes 4-11/100000',
      'ftypisom',
    ]);
  });

  it('refuses a link after 10 minutes', async () => {
    advanceTime(10 * MINUTE_MS);
    expect((await fetchMedia(url)).status).toBe(403);
  });

  it.each([
    ['a later expiry', 'expires=', 'expires=9'],
    ['a changed signature', /signature=.{8}/, 'signature=AAAAAAAA'],
    ['no signature', /&signature=.*/, ''],
  ])('refuses a link with %s', async (_description, pattern, replacement) => {
    expect((await fetchMedia(url.replace(pattern, replacement))).status).toBe(403);
  });

  it('refuses a link whose key names another file', async () => {
    const otherFile = await uploadTestFile(hr);
    expect((await fetchMedia(url.replace(key, otherFile.key))).status).toBe(403);
  });

  it('issues a link to an author', async () => {
    expect((await hr.get(`/media/${key}/link`)).status).toBe(200);
  });

  it('issues no link to a user outside the audience', async () => {
    expect((await manager.get(`/media/${key}/link`)).status).toBe(403);
  });

  it('issues no link to a learner of an archived course', async () => {
    await hr.post(`/courses/${course.id}/archive`);
    expect((await employee.get(`/media/${key}/link`)).status).toBe(403);
  });

  it('issues no link to another organization', async () => {
    const other = await createHrWorkplace();
    expect((await other.hr.get(`/media/${key}/link`)).status).toBe(404);
  });

  it('issues no link for a file that no course uses', async () => {
    const otherFile = await uploadTestFile(hr);
    expect((await hr.get(`/media/${otherFile.key}/link`)).status).toBe(404);
  });
});
