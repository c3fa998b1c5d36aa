import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { onTestFinished, vi } from 'vitest';
import { databaseUrl, dependencies } from './testServer.js';

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs src/main.ts on this test file's database until the test ends. */
export async function startServerProcess(overrides = {}) {
  const port = await findFreePort();
  const env = {
    ...process.env,
    PORT: port,
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: dependencies.tokenSecret,
    STORAGE_DIRECTORY: tmpdir(),
    PGAPPNAME: 'server_process',
    ...overrides,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const server = { child, url: `http://127.0.0.1:${port}`, output: '' };
  child.stdout.on('data', (chunk) => (server.output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));
  await vi.waitFor(() => fetch(`${server.url}/health`), { timeout: 60_000, interval: 200 });
  return server;
}
