import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { sql } from 'drizzle-orm';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { files } from '../../src/db/schema/files.js';
import { buildDatabaseUrl, runAdminQuery } from '../databases.js';
import { createTestOrganization, inviteTestUser } from '../factories.js';
import { startServerProcess } from '../serverProcess.js';
import { app, db, dependencies, runPendingJobs, sentMails, setTime } from '../testServer.js';

afterEach(() => vi.restoreAllMocks());

it('starts two processes together on an empty database', async () => {
  const name = `shiftmark_test_empty_${process.pid}`;
  await runAdminQuery(`create database ${name}`);
  onTestFinished(() => runAdminQuery(`drop database ${name} with (force)`));
  const settings = { DATABASE_URL: buildDatabaseUrl(name) };

  const servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);

  for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(200);
});

it('finishes a running request before exiting on SIGTERM', async () => {
  const { url, child } = await startServerProcess();
  const exit = once(child, 'exit');
  const { response } = await db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table auth_sessions`);
    const request = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"refreshToken":"token"}',
    };
    const pendingResponse = fetch(`${url}/auth/logout`, request);
    await vi.waitUntil(
      () =>
        db.$count(
          sql`pg_locks`,
          sql`not granted and relation = 'auth_sessions'::regclass and pid in (select pid from pg_stat_activity where datname = current_database())`,
        ),
      30_000,
    );
    child.kill('SIGTERM');
    await vi.waitUntil(
      () =>
        fetch(`${url}/health`).then(
          () => false,
          () => true,
        ),
      30_000,
    );
    return { response: pendingResponse };
  });

  expect((await response).status).toBe(204);
  expect(await exit).toEqual([0, null]);
});

it('exits on SIGTERM while clients keep their connections busy', async () => {
  const { url, child } = await startServerProcess();
  const exit = once(child, 'exit');
  let responseCount = 0;
  const sendUntilRefused = async () => {
    // Unlike fetch, this agent always reuses its one connection.
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    while (true) {
      const [response] = await once(get(`${url}/health`, { agent }), 'response');
      await once(response.resume(), 'end');
      responseCount += 1;
    }
  };
  const clients = Promise.allSettled(Array.from({ length: 8 }, sendUntilRefused));
  await vi.waitUntil(() => responseCount > 50, 30_000);

  child.kill('SIGTERM');

  await clients;
  expect(await exit).toEqual([0, null]);
});

it('logs a request with its id and without its token or query', async () => {
  setTime(Date.now());
  const { accessToken } = (await createTestOrganization()).admin.tokens;
  const server = await startServerProcess();

  const response = await fetch(`${server.url}/users?search=Confidential`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });

  await vi.waitFor(
    () =>
      expect(server.output).toContain(
        `"requestId":"${response.headers.get('x-request-id')}","method":"GET","route":"/users","status":200`,
      ),
    30_000,
  );
  expect(server.output).not.toContain('Confidential');
  expect(server.output).not.toContain(accessToken);
});

it('sends security headers', async () => {
  const { headers } = await app.request('/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'strict-transport-security': expect.any(String),
  });
});

it('sends a mail later when the mail server is down', async () => {
  vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await inviteTestUser(await createTestOrganization(), { email: 'ben@example.com' });
  await runPendingJobs();
  expect(sentMails).toEqual([]);

  await db.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())`,
  );
  await runPendingJobs();
  expect(sentMails).toMatchObject([{ to: 'ben@example.com' }]);
});

it('leaves no record when a file write fails', async () => {
  const { admin } = await createTestOrganization();
  vi.spyOn(dependencies.storage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  const body = new FormData();
  body.set('file', new Blob(['%PDF-1.4\n']), 'test.pdf');

  const response = await app.request('/files', {
    method: 'POST',
    headers: { authorization: `Bearer ${await admin.getToken()}` },
    body,
  });

  expect(response.status).toBe(500);
  expect(await db.$count(files)).toBe(0);
});
