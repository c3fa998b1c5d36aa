import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { startWorker } from './jobs/worker.js';

await runCommand(async ({ config, pool, dependencies }) => {
  const worker = await startWorker(pool, dependencies);
  const server = serve({ fetch: createApp(dependencies).fetch, port: config.PORT });
  await once(server, 'listening');
  dependencies.logger.info({ port: config.PORT }, 'Server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([once(server.close(), 'close'), worker.stop()]);
});
