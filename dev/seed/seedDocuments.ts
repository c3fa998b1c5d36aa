import {
  createDocumentType,
  listDocumentTypes,
  listJobTitles,
  rejectDocument,
  uploadDocument,
  verifyDocument,
  type DocumentType,
} from '../../src/services/generated/api';
import { addDaysToDate } from '../../src/utils/dates';
import { DAY_MS, HOUR_MS } from '../../src/utils/duration';
import { DEMO_DOCUMENT_TYPES, type DemoDocumentType, type DemoUpload } from './demoDocuments';
import { buildDemoCardImage, buildDemoPdf, uploadDemoFile } from './demoFiles';
import type { DemoOrganization, DemoUser } from './demoOrganization';
import { runAtTime } from './seedServer';
import { TEST_LOGINS } from './testLogins';

async function createDemoType({ auth }: DemoUser, { input, jobTitleNames }: DemoDocumentType) {
  const { items: jobTitles } = await listJobTitles(auth);
  const jobTitleIds = jobTitles.filter(({ name }) => jobTitleNames?.includes(name)).map(({ id }) => id);
  const jobTitleRequirement = jobTitleIds.length > 0 ? 'job_titles' : 'optional';
  return createDocumentType(
    {
      requirement: jobTitleNames ? jobTitleRequirement : 'everyone',
      jobTitleIds,
      instructions: null,
      hasExpiry: false,
      isVisibleToEmployee: true,
      isArchived: false,
      ...input,
    },
    auth,
  );
}

async function seedUpload(
  demo: DemoOrganization,
  owner: DemoUser,
  type: DocumentType,
  file: Blob,
  { daysAgo, expiresInDays = 0, review }: DemoUpload,
) {
  const hr = demo.getUser(TEST_LOGINS.hr);
  const uploader = review ? owner : hr;
  const reviewTimeMs = Date.now() - daysAgo * DAY_MS;
  const { id } = await runAtTime(new Date(reviewTimeMs - HOUR_MS), async () => {
    const { key } = await uploadDemoFile(uploader, file);
    const expiryDate = addDaysToDate(demo.today, expiresInDays);
    return uploadDocument(owner.id, { documentTypeId: type.id, fileKey: key, expiryDate }, uploader.auth);
  });
  await runAtTime(new Date(reviewTimeMs), async () => {
    if (review === 'verified') await verifyDocument(id, hr.auth);
    if (typeof review === 'object') await rejectDocument(id, review, hr.auth);
  });
}

async function seedDocumentType(demo: DemoOrganization, demoType: DemoDocumentType): Promise<void> {
  const { jobTitleNames, cardColor, uploadsByUsername } = demoType;
  const type = await createDemoType(demo.getUser(TEST_LOGINS.hr), demoType);
  const cardImage = cardColor ? buildDemoCardImage(cardColor) : null;
  await Promise.all(
    demo.users.map(async (user, index) => {
      const isRequired = jobTitleNames?.includes(user.jobTitle) ?? type.requirement === 'everyone';
      const defaultUploads = isRequired ? [{ daysAgo: 20 + index * 3, expiresInDays: 200 + index * 47 }] : [];
      const file =
        cardImage ?? buildDemoPdf(type.name, ['Harbor Hospitality', user.displayName, user.jobTitle]);
      for (const upload of uploadsByUsername[user.username] ?? defaultUploads)
        await seedUpload(demo, user, type, file, upload);
    }),
  );
}

/** Runs once, so that types renamed or reviewed in the app are not added again. */
export async function seedDocuments(demo: DemoOrganization): Promise<void> {
  const { items } = await listDocumentTypes(demo.getUser(TEST_LOGINS.hr).auth);
  if (DEMO_DOCUMENT_TYPES.some(({ input }) => items.some(({ name }) => name === input.name))) return;
  for (const demoType of DEMO_DOCUMENT_TYPES) await seedDocumentType(demo, demoType);
}
