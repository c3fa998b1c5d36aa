import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestOrganization, createTestWorkplace } from '../../../test/factories.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

const registerTag = (tagUid) =>
  workplace.admin.post('/checkpoints', {
    siteId: workplace.checkpoint.siteId,
    kind: 'nfc',
    label: 'Door',
    tagUid,
  });

describe('GET /checkpoints/cache', () => {
  it('returns a digest instead of the secret', async () => {
    const { secret } = workplace.checkpoint;
    const { body } = await workplace.employee.get('/checkpoints/cache');
    expect(body.items).toMatchObject([{ secretDigest: createHash('sha256').update(secret).digest('hex') }]);
    expect(JSON.stringify(body)).not.toContain(secret);
  });

  it('omits revoked checkpoints', async () => {
    await workplace.admin.post(`/checkpoints/${workplace.checkpoint.id}/revoke`);
    expect((await workplace.employee.get('/checkpoints/cache')).body.items).toEqual([]);
  });
});

describe('NFC registration', () => {
  it('normalizes the UID to uppercase hexadecimal', async () => {
    expect((await registerTag('04:a2:24:b2:c3:5e:80')).body.secret).toBe('04A224B2C35E80');
  });

  it('returns 400 for a four-byte UID', async () => {
    expect(await registerTag('08A224B2')).toMatchObject({ status: 400 });
  });

  it('returns 409 for an active tag', async () => {
    await registerTag('04A224B2C35E80');
    expect(await registerTag('04A224B2C35E80')).toMatchObject({ body: { code: 'tag_already_registered' } });
  });

  it('accepts a revoked tag again', async () => {
    const { body } = await registerTag('04A224B2C35E80');
    await workplace.admin.post(`/checkpoints/${body.id}/revoke`);
    expect(await registerTag('04A224B2C35E80')).toMatchObject({ status: 200 });
  });
});

it('returns 403 when a manager lists checkpoints with their secrets', async () => {
  expect(await workplace.manager.get('/checkpoints')).toMatchObject({ status: 403 });
});

it("returns 404 when revoking another organization's checkpoint", async () => {
  const { admin } = await createTestOrganization();
  expect(await admin.post(`/checkpoints/${workplace.checkpoint.id}/revoke`)).toMatchObject({ status: 404 });
});

it('returns 409 when deleting a site that has checkpoints', async () => {
  expect(await workplace.admin.delete(`/sites/${workplace.checkpoint.siteId}`)).toMatchObject({
    body: { code: 'site_in_use' },
  });
});
