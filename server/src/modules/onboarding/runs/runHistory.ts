import type { Context, UserContext } from '../../../context.js';
import { onboardingEvents, type Run } from '../../../db/schema/onboarding.js';
import {
  listFieldChanges,
  recordAuditEntry,
  recordSystemAuditEntry,
  type AuditEntryInput,
} from '../../audit/recordAuditEntry.js';

type EventInput = Pick<typeof onboardingEvents.$inferInsert, 'type' | 'stepTitle' | 'note' | 'actorId'>;

/** A job's context has no user, and its events have no actor. */
export async function recordRunEvent(
  context: Context | UserContext,
  run: Run,
  event: EventInput,
): Promise<void> {
  const actorId = 'currentUser' in context ? context.currentUser.id : null;
  await context.db
    .insert(onboardingEvents)
    .values({ actorId, ...event, orgId: run.orgId, runId: run.id, createdAt: context.now });
}

/** A change of the run's status also goes to the audit log, which the HR record's history shows. */
export async function recordStatusEvent(
  context: Context | UserContext,
  run: Run,
  event: EventInput,
): Promise<void> {
  await recordRunEvent(context, run, event);
  const entry: AuditEntryInput = {
    action: `onboarding.${event.type}`,
    subjectId: run.userId,
    changes: listFieldChanges({}, { templateName: run.templateName }),
  };
  if ('currentUser' in context) await recordAuditEntry(context, entry);
  else await recordSystemAuditEntry(context, run.orgId, entry);
}
