import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createTestOrganization } from '../../test/factories.js';
import { anonymousClient, databaseUrl, dependencies } from '../../test/testServer.js';

async function runScript(name, args, overrides = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: dependencies.tokenSecret,
    STORAGE_DIRECTORY: tmpdir(),
    ...overrides,
  };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/cli/${name}.ts`, ...args],
    { env },
  );
  return stdout.trim().split('\n').at(-1);
}

const buildCreateArgs = (timezone) => [
  '--org-code',
  'Pier',
  '--name',
  'Pier',
  '--timezone',
  timezone,
  '--admin-email',
  'a@example.com',
];

it('create-organization ends its output with a valid code', async () => {
  const code = await runScript('createOrganization', buildCreateArgs('Europe/Berlin'));
  expect(
    await anonymousClient.post('/auth/login', { orgCode: 'pier', identifier: 'a@example.com', code }),
  ).toMatchObject({ status: 200 });
});

it('create-organization names an invalid option', async () => {
  await expect(runScript('createOrganization', buildCreateArgs('Mars/Base'))).rejects.toMatchObject({
    stderr: expect.stringContaining('timezone: Expected an IANA'),
  });
});

it('issue-admin-code ends its output with a valid code', async () => {
  const { account } = (await createTestOrganization()).admin;
  const code = await runScript('issueAdminCode', [
    '--org-code',
    account.orgCode,
    '--identifier',
    account.identifier,
  ]);
  expect(await anonymousClient.post('/auth/login', { ...account, code })).toMatchObject({ status: 200 });
});

it('reports a failed database connection in one line', async () => {
  await expect(runScript('migrate', [], { DATABASE_URL: `${databaseUrl}_missing` })).rejects.toMatchObject({
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL at .+; check DATABASE_URL\.\n$/),
  });
});
