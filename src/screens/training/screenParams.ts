import type { CourseDefinition, CourseProgressStatus, Quiz } from '../../services/generated/api';

export type TrainingScreenParams = {
  Training: undefined;
  Course: { courseId: string };
  Quiz: { courseId: string; moduleId: string; title: string; quiz: Quiz };
  Courses: undefined;
  CourseOverview: { courseId: string; status?: CourseProgressStatus };
  CourseForm: { course?: CourseDefinition };
};
