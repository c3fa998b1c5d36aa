import { randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { checkpoints, sites } from '../../db/schema/organization.js';
import { createFieldError, mapConstraintErrors, requireFound } from '../../http/errors.js';
import { buildSinglePage } from '../../http/pagination.js';
import { computeSha256 } from '../../utils/digest.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { CheckpointInput } from './schemas.js';
import { getSite } from './sites.js';

function selectCheckpoints({ db, currentUser }: UserContext, condition?: SQL) {
  return db
    .select({ ...getTableColumns(checkpoints), siteName: sites.name })
    .from(checkpoints)
    .innerJoin(sites, eq(sites.id, checkpoints.siteId))
    .where(and(eq(checkpoints.orgId, currentUser.orgId), condition))
    .orderBy(sites.name, checkpoints.label, checkpoints.createdAt);
}

export async function listCheckpoints(context: UserContext) {
  return buildSinglePage(await selectCheckpoints(context));
}

/** Returns digests, so that no code can be printed from a phone's cache. */
export async function listCachedCheckpoints(context: UserContext) {
  const rows = await selectCheckpoints(context, eq(checkpoints.status, 'active'));
  return buildSinglePage(
    rows.map(({ id, siteId, siteName, kind, label, secret }) => ({
      id,
      siteId,
      siteName,
      kind,
      label,
      secretDigest: computeSha256(secret),
    })),
  );
}

export function createCheckpoint(context: UserContext, { tagUid, ...input }: CheckpointInput) {
  return runInTransaction(context, async (context) => {
    const site = await getSite(context, input.siteId);
    const rows = await context.db
      .insert(checkpoints)
      .values({
        ...input,
        orgId: site.orgId,
        secret: tagUid ?? randomBytes(16).toString('base64url'),
        createdAt: context.now,
      })
      .returning()
      .catch(
        mapConstraintErrors({
          checkpoints_active_secret_unique: createFieldError(
            'tag_already_registered',
            'tagUid',
            'An active checkpoint has this tagUid',
          ),
        }),
      );
    const checkpoint = getSingleRow(rows);
    await recordAuditEntry(context, {
      action: 'checkpoint.created',
      subjectId: checkpoint.id,
      changes: listFieldChanges({}, input),
    });
    return { ...checkpoint, siteName: site.name };
  });
}

export function revokeCheckpoint(context: UserContext, id: string) {
  return runInTransaction(context, async (context) => {
    const [row] = await selectCheckpoints(context, eq(checkpoints.id, id));
    const checkpoint = requireFound(row, 'Checkpoint', id);
    if (checkpoint.status === 'active') {
      await context.db.update(checkpoints).set({ status: 'revoked' }).where(eq(checkpoints.id, id));
      await recordAuditEntry(context, { action: 'checkpoint.revoked', subjectId: id });
    }
    return { ...checkpoint, status: 'revoked' as const };
  });
}
