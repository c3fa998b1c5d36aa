import { pick } from 'es-toolkit';
import type { UserContext } from '../../../context.js';
import type { CourseModule } from '../../../db/schema/training.js';
import { listModules, loadCourse } from '../courseQueries.js';
import { requireCourseAccess } from './courseAccess.js';
import { loadOwnProgress, meetsPassMark } from './ownProgress.js';

function buildQuizWithoutAnswers(
  module: Pick<CourseModule, 'passMark' | 'questions'>,
  bestScore: number | undefined,
) {
  if (module.passMark === null) return null;
  return {
    passMark: module.passMark,
    questions: module.questions.map(({ text, options }) => ({ text, options })),
    bestScore: bestScore ?? null,
    isPassed: meetsPassMark(module, bestScore),
  };
}

export async function getCourse(context: UserContext, id: string) {
  const course = await loadCourse(context, id);
  const progress = await requireCourseAccess(context, id);
  const { completedModuleIds, quizScores } = await loadOwnProgress(context, id);
  const modules = (await listModules(context, id)).map((module) => ({
    ...pick(module, ['id', 'kind', 'title', 'mediaKey', 'media']),
    quiz: buildQuizWithoutAnswers(module, quizScores[module.id]),
    isCompleted: completedModuleIds.includes(module.id),
  }));
  return { ...pick(course, ['id', 'title', 'description', 'status']), modules, progress };
}
