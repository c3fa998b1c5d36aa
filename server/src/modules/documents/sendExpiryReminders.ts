import { and, between, eq, not } from 'drizzle-orm';
import { runInTransaction, type Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { documentTypes, documentVersions } from '../../db/schema/documents.js';
import { listPermissionHolderIds } from '../../http/permissionHolders.js';
import { addDaysToDate, DAY_MS, type LocalDate } from '../../utils/time.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { EXPIRY_WARNING_DAYS } from './buildDocumentStateQuery.js';

const REMINDER_THRESHOLD_DAYS = [0, 7, EXPIRY_WARNING_DAYS];

/** How late the last reminder is still sent, after the server was down on the expiry date. */
const MAX_DELAY_DAYS = 7;

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function listExpiringVersions({ db }: Context, orgId: string, today: LocalDate) {
  return db
    .select({ version: documentVersions, type: documentTypes, displayName: users.displayName })
    .from(documentVersions)
    .innerJoin(documentTypes, eq(documentTypes.id, documentVersions.documentTypeId))
    .innerJoin(users, eq(users.id, documentVersions.userId))
    .where(
      and(
        eq(documentVersions.orgId, orgId),
        between(
          documentVersions.expiryDate,
          addDaysToDate(today, -MAX_DELAY_DAYS),
          addDaysToDate(today, EXPIRY_WARNING_DAYS),
        ),
        documentVersions.isLatestVerified,
        documentTypes.hasExpiry,
        not(documentTypes.isArchived),
        users.active,
      ),
    );
}

function describeExpiry(remainingDays: number): string {
  if (remainingDays < 0) return 'has expired';
  if (remainingDays === 0) return 'expires today';
  return remainingDays === 1 ? 'expires tomorrow' : `expires in ${remainingDays} days`;
}

/** Sends only the reminder of the nearest threshold, so a late upload or a missed day never causes several. */
export async function sendExpiryReminders(context: Context, orgId: string, today: LocalDate): Promise<void> {
  for (const { version, type, displayName } of await listExpiringVersions(context, orgId, today)) {
    const { id, userId, expiryDate } = version;
    if (!expiryDate) continue;
    const remainingDays = (Date.parse(expiryDate) - Date.parse(today)) / DAY_MS;
    const thresholdDays = REMINDER_THRESHOLD_DAYS.find((days) => remainingDays <= days);
    if (thresholdDays === version.lastReminderDays) continue;

    const title = `${type.name} ${describeExpiry(remainingDays)}`;
    const body = `Valid until ${DATE_FORMAT.format(new Date(expiryDate))}.`;
    const subject = {
      subjectType: 'employee_documents',
      subjectId: userId,
      deduplicationKey: `document_expiry:${id}:${expiryDate}:${thresholdDays}`,
    } as const;

    await runInTransaction(context, async (context) => {
      if (type.isVisibleToEmployee) {
        await notifyUsers(context, [userId], {
          ...subject,
          title,
          body: `${body} Upload the new one if you have not yet.`,
        });
      }
      const reviewerIds = await listPermissionHolderIds(context, 'hr.edit', { id: userId, orgId });
      await notifyUsers(context, reviewerIds, { ...subject, title: `${displayName}: ${title}`, body });
      await context.db
        .update(documentVersions)
        .set({ lastReminderDays: thresholdDays })
        .where(and(eq(documentVersions.id, id), eq(documentVersions.expiryDate, expiryDate)));
    });
  }
}
