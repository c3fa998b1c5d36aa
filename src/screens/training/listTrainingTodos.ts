import { compact } from 'es-toolkit/array/compact';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { TrainingSummary } from '../../services/generated/api';
import { formatCount, joinDetails } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';
import { describeCourseDueDate, describeModuleProgress, PROGRESS_ICONS } from './courseDisplay';

function buildLearnerTodo(
  { nextCourse, unfinishedCount }: TrainingSummary,
  { navigation, today }: TodoContext,
): TodoItem | null {
  if (!nextCourse) return null;
  const { id, title, progress } = nextCourse;
  const hasMore = unfinishedCount > 1;
  return {
    key: 'training.own',
    title: hasMore ? `${unfinishedCount} courses to finish` : title,
    detail: joinDetails(
      hasMore ? title : describeModuleProgress(progress),
      describeCourseDueDate(progress, today),
    ),
    ...PROGRESS_ICONS[progress.status],
    onPress: () =>
      hasMore ? navigation.navigate('Training') : navigation.navigate('Course', { courseId: id }),
  };
}

function buildOverdueTodo({ overdueCourses }: TrainingSummary, { navigation }: TodoContext): TodoItem | null {
  const [firstCourse, ...otherCourses] = overdueCourses;
  if (!firstCourse) return null;
  const hasMore = otherCourses.length > 0;
  return {
    key: 'training.overdue',
    title: `${sumBy(overdueCourses, (course) => course.overdueCount)} overdue in training`,
    detail: hasMore
      ? `${firstCourse.title} and ${formatCount(otherCourses.length, 'other course')}`
      : firstCourse.title,
    ...PROGRESS_ICONS.overdue,
    onPress: () =>
      hasMore
        ? navigation.navigate('Courses')
        : navigation.navigate('CourseOverview', { courseId: firstCourse.id, status: 'overdue' }),
  };
}

export function listTrainingTodos(context: TodoContext): TodoItem[] {
  const { training } = context.dashboard;
  return training ? compact([buildLearnerTodo(training, context), buildOverdueTodo(training, context)]) : [];
}
