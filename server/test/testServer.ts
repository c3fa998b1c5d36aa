import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import { createApp } from '../src/app.js';
import { connectPool, createDatabase } from '../src/db/connection.js';
import { createRateLimiters } from '../src/http/rateLimiters.js';
import { buildWorkerOptions } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { createDirectoryStorage } from '../src/modules/files/storage.js';
import { buildDatabaseUrl, runAdminQuery } from './databases.js';

/** Monday, 22:00 in Europe/Berlin. */
const DEFAULT_TIME = '2026-06-01T20:00:00Z';

const databaseName = `shiftmark_test_${randomBytes(6).toString('hex')}`;
await runAdminQuery(`create database ${databaseName} template ${inject('templateDatabase')}`);

export const databaseUrl = buildDatabaseUrl(databaseName);
const pool = await connectPool(databaseUrl, createLogger('silent'));
const storageDirectory = await mkdtemp(join(tmpdir(), 'shiftmark-test-'));
let currentTime = new Date(DEFAULT_TIME);

export const db = createDatabase(pool);
export const sentMails = [];
export const dependencies = {
  db,
  clock: () => currentTime,
  mailer: { sendMail: async (mail) => sentMails.push(mail) },
  storage: createDirectoryStorage(storageDirectory),
  logger: createLogger('error'),
  rateLimiters: createRateLimiters(pool),
  tokenSecret: randomBytes(32).toString('hex'),
  trustedProxyCount: 0,
};
export const app = createApp(dependencies);

beforeEach(async () => {
  setTime(DEFAULT_TIME);
  sentMails.length = 0;
  await pool.query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
});

afterAll(async () => {
  await pool.end();
  await rm(storageDirectory, { recursive: true });
  await runAdminQuery(`drop database ${databaseName} with (force)`);
});

export function setTime(time) {
  currentTime = new Date(time);
}

export function advanceTime(durationMs) {
  setTime(currentTime.getTime() + durationMs);
}

export function runPendingJobs() {
  return runOnce(buildWorkerOptions(pool, dependencies));
}

export function createApiClient(getToken) {
  async function sendRequest(method, path, body) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${await getToken()}` };
    const response = await app.request(path, { method, headers, body: JSON.stringify(body) }, {});
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  }
  return {
    getToken,
    get: (path, query = {}) => sendRequest('GET', `${path}?${new URLSearchParams(query)}`),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export const anonymousClient = createApiClient(() => '');
