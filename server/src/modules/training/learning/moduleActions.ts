import { eq } from 'drizzle-orm';
import { union } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { ApiError, createFieldError, requireFound } from '../../../http/errors.js';
import { lockUsers } from '../../timesheets/recalculateTimesheets.js';
import { listModules, loadCourse } from '../courseQueries.js';
import { recordCompletions } from '../recordCompletions.js';
import { createNotAssignedError, requireCourseAccess } from './courseAccess.js';
import { getCourse } from './getCourse.js';
import { loadOwnProgress, meetsPassMark, saveOwnProgress } from './ownProgress.js';

interface ModuleParams {
  id: string;
  moduleId: string;
}

/** The course's lock keeps out edits, and the user's lock serializes changes to their progress. */
async function loadModuleForUpdate(context: UserContext, { id, moduleId }: ModuleParams) {
  await loadCourse(context, id, 'share');
  await lockUsers(context, eq(users.id, context.currentUser.id));
  const isAssigned = (await requireCourseAccess(context, id)) !== null;
  const module = (await listModules(context, id)).find((candidate) => candidate.id === moduleId);
  return {
    module: requireFound(module, 'CourseModule', moduleId),
    isAssigned,
    ...(await loadOwnProgress(context, id)),
  };
}

export function completeModule(context: UserContext, params: ModuleParams) {
  return runInTransaction(context, async (context) => {
    const { module, isAssigned, completedModuleIds, quizScores } = await loadModuleForUpdate(context, params);
    if (!isAssigned) throw createNotAssignedError(params.id);
    if (!meetsPassMark(module, quizScores[module.id]))
      throw new ApiError('quiz_not_passed', `No attempt reached passMark=${module.passMark}`);
    await saveOwnProgress(context, params.id, { completedModuleIds: union(completedModuleIds, [module.id]) });
    await recordCompletions(context, params.id, context.currentUser.id);
    return getCourse(context, params.id);
  });
}

/** Keeps the best score. The result does not name the wrong questions, which would reveal their answers. */
export function gradeQuizAttempt(context: UserContext, params: ModuleParams, optionIndexes: number[]) {
  return runInTransaction(context, async (context) => {
    const { module, isAssigned, quizScores } = await loadModuleForUpdate(context, params);
    const { id, kind, questions } = module;
    if (kind !== 'quiz') throw new ApiError('not_found', `Module id=${id} has kind=${kind}`);
    if (optionIndexes.length !== questions.length)
      throw createFieldError(
        'course_changed',
        'optionIndexes',
        `Expected ${questions.length} indexes, received ${optionIndexes.length}`,
      );

    const correctCount = questions.filter(
      (question, index) => question.correctOptionIndex === optionIndexes[index],
    ).length;
    const score = Math.round((100 * correctCount) / questions.length);
    const bestScore = Math.max(score, quizScores[id] ?? 0);
    if (isAssigned)
      await saveOwnProgress(context, params.id, { quizScores: { ...quizScores, [id]: bestScore } });
    return { correctCount, score, isPassed: meetsPassMark(module, score) };
  });
}
