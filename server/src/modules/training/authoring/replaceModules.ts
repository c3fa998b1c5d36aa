import { eq } from 'drizzle-orm';
import type { UserContext } from '../../../context.js';
import { courseModules, type CourseModule } from '../../../db/schema/training.js';
import { createFieldError } from '../../../http/errors.js';
import { attachFile, deleteFiles } from '../../files/files.js';
import type { FileRef } from '../../files/schemas.js';
import { listModules } from '../courseQueries.js';
import { MODULE_KINDS_BY_MIME } from '../media/uploadMedia.js';
import type { ModuleInput } from './schemas.js';

/** Takes the module's file out of `unusedMedia`, or else claims it as a new upload. */
async function resolveContent(
  context: UserContext,
  { kind, mediaKey, passMark = null, questions = [] }: ModuleInput,
  unusedMedia: Map<string, FileRef>,
  fieldName: string,
): Promise<Pick<CourseModule, 'mediaKey' | 'passMark' | 'questions'>> {
  if (kind === 'quiz' || !mediaKey) return { mediaKey: null, passMark, questions };
  const { mime } = unusedMedia.get(mediaKey) ?? (await attachFile(context, mediaKey, fieldName));
  if (MODULE_KINDS_BY_MIME[mime] !== kind)
    throw createFieldError('unsupported_media_type', fieldName, `kind=${kind} cannot use mime=${mime}`);
  unusedMedia.delete(mediaKey);
  return { mediaKey, passMark: null, questions: [] };
}

/** Also deletes the media that no module uses any more. */
export async function replaceModules(
  context: UserContext,
  courseId: string,
  inputs: ModuleInput[],
): Promise<void> {
  const { db, currentUser } = context;
  const oldModules = await listModules(context, courseId);
  const unusedIds = new Set(oldModules.map((module) => module.id));
  const unusedMedia = new Map(
    oldModules.flatMap(({ media }) => (media ? [[media.key, media] as const] : [])),
  );
  await db.delete(courseModules).where(eq(courseModules.courseId, courseId));

  for (const [order, input] of inputs.entries()) {
    const { id, kind, title } = input;
    if (id && !unusedIds.delete(id))
      throw createFieldError(
        'validation_failed',
        `modules.${order}.id`,
        `Unknown or repeated module: id=${id}`,
      );
    const content = await resolveContent(context, input, unusedMedia, `modules.${order}.mediaKey`);
    await db
      .insert(courseModules)
      .values({ id, orgId: currentUser.orgId, courseId, order, kind, title, ...content });
  }
  await deleteFiles(context, [...unusedMedia.keys()]);
}
