import type { Context, UserContext } from '../../../context.js';
import { insertRows } from '../../../db/insertRows.js';
import { onboardingEvents, type Run } from '../../../db/schema/onboarding.js';
import {
  listFieldChanges,
  recordAuditEntries,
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

function buildAuditEntry(run: Run, type: EventInput['type']): AuditEntryInput {
  return {
    action: `onboarding.${type}`,
    subjectId: run.userId,
    changes: listFieldChanges({}, { templateName: run.templateName }),
  };
}

/** A change of the run's status also goes to the audit log, which the HR record's history shows. */
export async function recordStatusEvent(
  context: Context | UserContext,
  run: Run,
  event: EventInput,
): Promise<void> {
  await recordRunEvent(context, run, event);
  const entry = buildAuditEntry(run, event.type);
  if ('currentUser' in context) await recordAuditEntry(context, entry);
  else await recordSystemAuditEntry(context, run.orgId, entry);
}

export async function recordStartEvents(context: UserContext, runs: Run[]): Promise<void> {
  const { orgId, id: actorId } = context.currentUser;
  const event = {
    type: 'started',
    stepTitle: null,
    note: null,
    orgId,
    actorId,
    createdAt: context.now,
  } as const;
  await insertRows(
    context.db,
    onboardingEvents,
    runs.map((run) => ({ ...event, runId: run.id })),
  );
  await recordAuditEntries(
    context,
    runs.map((run) => buildAuditEntry(run, event.type)),
  );
}
