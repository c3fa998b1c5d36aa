import type { Course, CourseModule } from '../../src/services/generated/api';

export const COURSE_ID = '00000000-0000-4000-8000-000000000c01';
export const MODULE_ID = '00000000-0000-4000-8000-000000000c02';
export const MEDIA_KEY = '00000000-0000-4000-8000-000000000c03';

export function buildMediaModule(mime = 'video/mp4', size = 2048): CourseModule {
  return {
    id: MODULE_ID,
    kind: mime === 'application/pdf' ? 'doc' : 'video',
    title: 'Using an extinguisher',
    mediaKey: MEDIA_KEY,
    media: { key: MEDIA_KEY, mime, size },
    quiz: null,
    isCompleted: false,
  };
}

export function buildCourse(module: CourseModule): Course {
  return {
    id: COURSE_ID,
    title: 'Fire safety',
    description: null,
    status: 'published',
    modules: [module],
    progress: {
      status: 'pending',
      moduleCount: 1,
      completedModuleCount: 0,
      dueDate: null,
      completedAt: null,
    },
  };
}
