import { beforeEach, expect, it } from 'vitest';
import { expectSuccess } from '../../../test/factories.js';
import { postFile } from '../../../test/fileFactories.js';
import { createHrWorkplace, hireTestEmployee } from '../../../test/hrFactories.js';
import { advanceTime, anonymousClient, runPendingJobs, sentMails } from '../../../test/testServer.js';

let workplace, hr, createdSince;

beforeEach(async () => {
  workplace = await createHrWorkplace();
  hr = workplace.hr;
  await hireTestEmployee(hr, { email: 'earlier@example.com' });
  advanceTime(1000);
  const text = 'Name,E-mail\nMaya Chen,maya@example.com\nOmar Said,';
  createdSince = (await expectSuccess(postFile(hr, text, '/people/import'))).importedAt;
});

it('counts everyone who has never signed in', async () => {
  expect((await hr.get('/invitations/counts')).body).toEqual({ totalCount: 3, mailableCount: 2 });
});

it('mails the imported people who have an address', async () => {
  await expectSuccess(hr.post('/invitations/mails', { createdSince }));
  await runPendingJobs();
  expect(sentMails.map((mail) => mail.to)).toEqual(['maya@example.com']);
});

it('issues working codes for the others', async () => {
  const { codes } = await expectSuccess(
    hr.post('/invitations/codes', { createdSince, excludesMailable: true }),
  );
  expect(codes).toMatchObject([{ username: 'omar.said' }]);
  const credentials = { orgCode: workplace.orgCode, identifier: 'omar.said', code: codes[0].code };
  expect((await anonymousClient.post('/auth/login', credentials)).status).toBe(200);
});

it('issues no code for a privileged account without permission.manage', async () => {
  await expectSuccess(
    workplace.admin.post('/users', {
      displayName: 'New Admin',
      username: 'root',
      roles: ['admin'],
      teamIds: [],
    }),
  );
  const { codes } = await expectSuccess(
    hr.post('/invitations/codes', { createdSince, excludesMailable: false }),
  );
  expect(codes.map((entry) => entry.displayName)).toEqual(['Maya Chen', 'Omar Said']);
});
