import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import sirv from 'sirv';
import { DEFAULT_POSTGRES_URL, DEV_TOKEN_SECRET, replaceDatabaseName } from '../../dev/server/localSettings';

function runDatabaseCommand(command) {
  execFileSync('npx', ['tsx', 'e2e/support/databaseCommand.ts', command], { stdio: 'inherit' });
}

async function listenOnFreePort(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Builds the browser preview and starts the real server on a database of its own. Workers inherit `process.env`. */
export default async function startServers() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });

  const apiPort = await findFreePort();
  const previewServer = createServer(sirv('dev/dist'));
  Object.assign(process.env, {
    DATABASE_URL: replaceDatabaseName(
      process.env.TEST_DATABASE_URL ?? DEFAULT_POSTGRES_URL,
      `shiftmark_e2e_${process.pid}`,
    ),
    TOKEN_SECRET: DEV_TOKEN_SECRET,
    STORAGE_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'shiftmark-')),
    LOG_LEVEL: 'error',
    PORT: apiPort,
    API_URL: `http://127.0.0.1:${apiPort}`,
    PREVIEW_URL: `http://127.0.0.1:${await listenOnFreePort(previewServer)}`,
  });

  runDatabaseCommand(process.argv.includes('--project=screenshots') ? 'seed' : 'create');
  const apiProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  await expect(() => fetch(`${process.env.API_URL}/health`)).toPass({ timeout: 60_000 });

  return async () => {
    previewServer.close();
    apiProcess.kill();
    await once(apiProcess, 'exit');
    runDatabaseCommand('drop');
    rmSync(process.env.STORAGE_DIRECTORY, { recursive: true });
  };
}
