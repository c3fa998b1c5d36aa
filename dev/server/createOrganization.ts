import { spawnSync } from 'node:child_process';
import { DEV_ENVIRONMENT } from './devEnvironment';

const args = ['--import', 'tsx', 'server/src/cli/createOrganization.ts', ...process.argv.slice(2)];
process.exitCode = spawnSync(process.execPath, args, { env: DEV_ENVIRONMENT, stdio: 'inherit' }).status ?? 1;
