import { createHmac, timingSafeEqual } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context, UserContext } from '../../../context.js';
import { files } from '../../../db/schema/files.js';
import { courseModules } from '../../../db/schema/training.js';
import { ApiError, requireFound } from '../../../http/errors.js';
import { addMs, MINUTE_MS } from '../../../utils/time.js';
import { FILE_REF_COLUMNS } from '../../files/files.js';
import type { FileRef } from '../../files/schemas.js';
import { requireCourseAccess } from '../learning/courseAccess.js';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

function signLink({ tokenSecret }: Context, key: string, expires: string): string {
  return createHmac('sha256', tokenSecret).update(`media:${key}:${expires}`).digest('base64url');
}

export async function createMediaLink(context: UserContext, key: string) {
  const [module] = await context.db
    .select({ courseId: courseModules.courseId })
    .from(courseModules)
    .where(and(eq(courseModules.mediaKey, key), eq(courseModules.orgId, context.currentUser.orgId)));
  await requireCourseAccess(context, requireFound(module, 'Media', key).courseId);

  const expiresAt = addMs(context.now, LINK_LIFETIME_MS);
  const expires = String(expiresAt.getTime());
  return { url: `/media/${key}?expires=${expires}&signature=${signLink(context, key, expires)}`, expiresAt };
}

/** The signature is the only credential, because a media player sends no bearer token. */
export async function resolveMediaLink(
  context: Context,
  key: string,
  { expires = '', signature = '' },
): Promise<FileRef> {
  const expectedSignature = Buffer.from(signLink(context, key, expires));
  const actualSignature = Buffer.from(signature);
  if (
    actualSignature.length !== expectedSignature.length ||
    !timingSafeEqual(actualSignature, expectedSignature)
  )
    throw new ApiError('media_link_invalid', `Invalid signature for key=${key}`);
  if (Number(expires) <= context.now.getTime())
    throw new ApiError('media_link_invalid', `Link expired: expires=${expires}`);

  const [file] = await context.db.select(FILE_REF_COLUMNS).from(files).where(eq(files.key, key));
  return requireFound(file, 'Media', key);
}
