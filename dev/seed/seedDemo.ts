import { createContext, type Dependencies } from '../../server/src/context';
import { ApiError } from '../../server/src/http/errors';
import { createLogger } from '../../server/src/logger';
import { createOrganization } from '../../server/src/modules/employment/createOrganization';
import { buildDemoCode, type DemoCode } from './demoCodes';
import { loadDemoOrganization } from './demoOrganization';
import { buildEmail, seedAccounts } from './seedAccounts';
import { seedAttendance } from './seedAttendance';
import { seedDocuments } from './seedDocuments';
import { seedHr } from './seedHr';
import { seedOnboarding } from './seedOnboarding';
import { seedReviews } from './seedReviews';
import { seedSchedule } from './seedSchedule';
import { connectClientToApp } from './seedServer';
import { seedShifts } from './seedShifts';
import { seedTickets } from './seedTickets';
import { seedTraining } from './seedTraining';
import { sortNotifications } from './sortNotifications';
import { DEMO_ORG_CODE, TEST_LOGINS } from './testLogins';

const FOREIGN_CODES: DemoCode[] = [
  {
    method: 'qr',
    label: 'Foreign: another organization',
    value: 'att:v1:7b0c1f0e-52f4-4d0b-9d55-3f6a4c1e8a21:Xq3v9Lr0',
  },
  { method: 'nfc', label: 'Foreign: unregistered tag', value: '04C8D1226B7F90' },
];

/** Returns whether it was missing. */
async function createDemoOrganizationIfMissing(dependencies: Dependencies): Promise<boolean> {
  const adminEmail = buildEmail(TEST_LOGINS.admin);
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  try {
    const { code } = await createOrganization(createContext(dependencies), {
      orgCode: DEMO_ORG_CODE,
      name: 'Harbor Hospitality',
      timezone,
      adminEmail,
      adminName: 'Alex Morgan',
    });
    await seedAccounts(adminEmail, code);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'org_code_taken')) throw error;
    return false;
  }
}

/** Safe to repeat: each step adds only what is missing. Returns the codes for the fake scanner. */
export async function seedDemo(dependencies: Dependencies): Promise<DemoCode[]> {
  connectClientToApp({ ...dependencies, mailer: null, logger: createLogger('error') });
  const isNewOrganization = await createDemoOrganizationIfMissing(dependencies);
  const demo = await loadDemoOrganization();

  await Promise.all(
    demo.users.map(async (user) => {
      if (!user.pattern) return;
      await seedShifts(demo, user, user.pattern);
      await seedAttendance(demo, user);
    }),
  );
  await seedHr(demo);
  await seedDocuments(demo);
  await seedSchedule(demo);
  await seedReviews(demo);
  await seedOnboarding(demo);
  await seedTickets(demo);
  await seedTraining(demo);
  if (isNewOrganization) await sortNotifications(dependencies.db);

  const codes = demo.checkpoints.map((checkpoint) =>
    buildDemoCode(checkpoint.status === 'active' ? 'Active' : 'Revoked', checkpoint),
  );
  return [...codes, ...FOREIGN_CODES].sort((a, b) => a.label.localeCompare(b.label));
}

/** Clocks the colleagues up to now. The test logins are left to the developer. Call it after `seedDemo`. */
export async function advanceDemoAttendance(): Promise<void> {
  const demo = await loadDemoOrganization();
  const testUsernames = Object.values(TEST_LOGINS);
  for (const user of demo.users)
    if (user.pattern && !testUsernames.includes(user.username)) await seedAttendance(demo, user);
}
