import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import { StartupError } from '../server/src/config';
import { MINUTE_MS } from '../src/utils/duration';
import { advanceDemoAttendance, seedDemo } from './seed/seedDemo';
import { DEMO_ORG_CODE, DEMO_PASSWORD, TEST_LOGINS } from './seed/testLogins';
import { DEV_ENVIRONMENT } from './server/devEnvironment';
import { prepareDatabase } from './server/localDatabase';
import { startMailInbox } from './server/mailInbox';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const DEMO_ATTENDANCE_INTERVAL_MS = 5 * MINUTE_MS;

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
}

async function startDevelopment(): Promise<void> {
  console.log('Migrating and seeding the development database…');
  const { dependencies } = await prepareDatabase(DEV_ENVIRONMENT);
  const demoCodes = await seedDemo(dependencies).catch((error: unknown) => {
    console.warn(
      `Seeding stopped: ${String(error)}. Drop the development database to start from fresh demo data.`,
    );
    return [];
  });
  // Otherwise the monitor fills with absences while the server runs.
  setInterval(() => {
    advanceDemoAttendance().catch((error: unknown) =>
      console.warn(`Demo attendance failed: ${String(error)}`),
    );
  }, DEMO_ATTENDANCE_INTERVAL_MS);

  const apiUrl = `http://localhost:${DEV_ENVIRONMENT.PORT}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${DEV_ENVIRONMENT.PORT}`;
  const expoEnvironment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  };
  console.log(`
Browser preview    http://localhost:${PREVIEW_PORT}
Development build  http://${findLanAddress()}:${METRO_PORT}
API                ${apiUrl}

Organization ${DEMO_ORG_CODE}, password ${DEMO_PASSWORD}`);
  for (const [role, username] of Object.entries(TEST_LOGINS)) console.log(`  ${role.padEnd(10)} ${username}`);

  const { result } = concurrently(
    [
      {
        name: 'server',
        cwd: 'server',
        command: 'tsx watch --clear-screen=false src/main.ts',
        env: { SMTP_URL: await startMailInbox(), ...DEV_ENVIRONMENT },
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: phoneApiUrl },
      },
      {
        name: 'preview',
        cwd: 'dev',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        env: {
          ...expoEnvironment,
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_PUBLIC_DEMO_CODES: JSON.stringify(demoCodes),
        },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
  // The interval and the database pool would keep the process alive.
  process.exit(0);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
