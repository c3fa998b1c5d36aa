import { loadConfig, StartupError } from '../config.js';
import { createRuntime, type Runtime } from '../dependencies.js';
import { ApiError } from '../http/errors.js';

/** Validates the settings, connects, runs `command` and closes the pool. */
export async function runCommand(command: (runtime: Runtime) => Promise<void>): Promise<void> {
  try {
    const runtime = await createRuntime(loadConfig(process.env));
    await command(runtime);
    await runtime.pool.end();
  } catch (error) {
    console.error(error instanceof StartupError || error instanceof ApiError ? error.message : error);
    process.exit(1);
  }
}
