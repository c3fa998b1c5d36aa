import { CourseFormScreen } from '../../screens/training/editor/CourseFormScreen';
import { CourseScreen } from '../../screens/training/learning/CourseScreen';
import { QuizScreen } from '../../screens/training/learning/QuizScreen';
import { TrainingScreen } from '../../screens/training/learning/TrainingScreen';
import { CourseOverviewScreen } from '../../screens/training/overview/CourseOverviewScreen';
import { CoursesScreen } from '../../screens/training/overview/CoursesScreen';
import type { TrainingScreenParams } from '../../screens/training/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const TRAINING_SCREENS: ScreenTable<keyof TrainingScreenParams> = {
  Training: { component: TrainingScreen, entry: { label: 'Training', icon: 'school-outline', tone: 'sky' } },
  Course: { component: CourseScreen },
  Quiz: { component: QuizScreen },
  Courses: {
    component: CoursesScreen,
    permissions: ['training.manage'],
    entry: { label: 'Courses', icon: 'library-outline', tone: 'amber' },
  },
  CourseOverview: { component: CourseOverviewScreen, permissions: ['training.manage'] },
  CourseForm: { component: CourseFormScreen, permissions: ['training.manage'] },
};
