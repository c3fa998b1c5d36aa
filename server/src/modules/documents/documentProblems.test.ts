import { beforeAll, expect, it } from 'vitest';
import {
  createDocumentWorkplace,
  createTestDocumentType,
  createUserContext,
  uploadTestDocument,
} from '../../../test/documentFactories.js';
import { createTestUser, expectSuccess } from '../../../test/factories.js';
import { countDocumentProblemsByUser } from './countDocumentProblems.js';
import { getDocumentCompliance } from './getDocumentCompliance.js';

let hr, missingUser, pendingUser, rejectedUser, expiredUser, rejectedRenewalUser;

beforeAll(async () => {
  const workplace = await createDocumentWorkplace();
  const { type } = workplace;
  ({ hr, admin: missingUser, employee: pendingUser, manager: rejectedUser } = workplace);
  expiredUser = await createTestUser(workplace, { displayName: 'Zoë Müller' });
  rejectedRenewalUser = await createTestUser(workplace);
  await createTestDocumentType(hr, { requirement: 'optional' });

  await uploadTestDocument(hr, hr, type, '2030-01-01');
  await uploadTestDocument(pendingUser, pendingUser, type);
  await uploadTestDocument(hr, expiredUser, type, '2026-05-20');
  await uploadTestDocument(hr, rejectedRenewalUser, type, '2026-06-20');
  for (const user of [rejectedUser, rejectedRenewalUser]) {
    const { id } = await uploadTestDocument(user, user, type);
    await expectSuccess(hr.post(`/document-versions/${id}/reject`, { reason: 'Blurred' }));
  }
});

const listProblems = (query) => expectSuccess(hr.get('/document-problems', query));
const getUserIds = ({ items }) => items.map((item) => item.userId);

it('counts each problem once on the dashboard of HR', async () => {
  expect((await hr.get('/dashboard')).body.documents.employees).toEqual({
    pendingReviewCount: 1,
    missingCount: 2,
    expiringCount: 1,
    expiredCount: 1,
  });
});

it('counts a rejected upload, and no optional type, on the dashboard of its owner', async () => {
  expect((await rejectedUser.get('/dashboard')).body.documents.own).toEqual({
    rejectedCount: 1,
    missingCount: 0,
    expiringCount: 0,
    expiredCount: 0,
  });
});

it('lists pending reviews with their upload time', async () => {
  expect((await listProblems({ filter: 'pending_review' })).items).toMatchObject([
    { userId: pendingUser.id, documentTypeName: 'Work permit', uploadedAt: '2026-06-01T20:00:00.000Z' },
  ]);
});

it('lists expired and expiring documents by date', async () => {
  expect(getUserIds(await listProblems({ filter: 'expiring' }))).toEqual([
    expiredUser.id,
    rejectedRenewalUser.id,
  ]);
});

it('pages missing documents by name', async () => {
  const firstPage = await listProblems({ filter: 'missing', limit: 1 });
  const secondPage = await listProblems({ filter: 'missing', limit: 1, cursor: firstPage.nextCursor });
  expect([firstPage, secondPage].flatMap(getUserIds)).toEqual([missingUser.id, rejectedUser.id]);
  expect(secondPage.nextCursor).toBeNull();
});

it('searches user and type names, ignoring case and accents', async () => {
  expect(getUserIds(await listProblems({ filter: 'expiring', search: 'MULLER permit' }))).toEqual([
    expiredUser.id,
  ]);
});

it('counts problems for the requested users only', async () => {
  const countsByUser = await countDocumentProblemsByUser(await createUserContext(hr), [
    hr.id,
    expiredUser.id,
  ]);
  expect(Object.fromEntries(countsByUser)).toEqual({
    [expiredUser.id]: { pendingReviewCount: 0, missingCount: 0, expiringCount: 0, expiredCount: 1 },
  });
});

it('reports missing documents and the first expired date', async () => {
  const userIds = [hr, pendingUser, rejectedUser, rejectedRenewalUser].map((user) => user.id);
  expect(Object.fromEntries(await getDocumentCompliance(await createUserContext(hr), userIds))).toEqual({
    [hr.id]: { hasMissingDocument: false, expiredFrom: '2030-01-02' },
    [pendingUser.id]: { hasMissingDocument: false, expiredFrom: null },
    [rejectedUser.id]: { hasMissingDocument: true, expiredFrom: null },
    [rejectedRenewalUser.id]: { hasMissingDocument: false, expiredFrom: '2026-06-21' },
  });
});
