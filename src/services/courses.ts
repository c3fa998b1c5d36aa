import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  archiveCourse,
  countCourseLearners,
  createCourse,
  deleteCourse,
  getCourseDefinition,
  listCourseAssignees,
  listCourseLearners,
  listCourses,
  publishCourse,
  updateCourse,
  type CourseDefinition,
  type CourseInput,
  type ListCourseLearnersParams,
  type ListCoursesParams,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

/** Each row counts the whole organization's progress. */
const COURSE_PAGE_SIZE = 15;
const MAX_PAGE_SIZE = 500;

export function useCourses(params: ListCoursesParams) {
  return usePagedQuery(['courses', params], (cursor) =>
    listCourses({ ...params, cursor, limit: COURSE_PAGE_SIZE }),
  );
}

export function usePublishedCourses() {
  return useQuery({
    queryKey: ['publishedCourses'],
    queryFn: async () => (await listCourses({ status: 'published', limit: MAX_PAGE_SIZE })).items,
  });
}

export function useCourseDefinition(id: string) {
  return useQuery({ queryKey: ['courseDefinition', id], queryFn: () => getCourseDefinition(id) });
}

export function useCourseLearners(id: string, params: ListCourseLearnersParams) {
  return usePagedQuery(['courseLearners', id, params], (cursor) =>
    listCourseLearners(id, { ...params, cursor }),
  );
}

export function useLearnerCounts(id: string) {
  return useQuery({ queryKey: ['learnerCounts', id], queryFn: () => countCourseLearners(id) });
}

export function useCourseAssignees(search: string) {
  return usePagedQuery(['courseAssignees', search], (cursor) => listCourseAssignees({ search, cursor }));
}

/** Caches the response, so that the next edit starts from the new version. */
function useDefinitionMutation<Input>(mutationFn: (input: Input) => Promise<CourseDefinition>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (course) => queryClient.setQueryData(['courseDefinition', course.id], course),
  });
}

export function useSaveCourse(course: CourseDefinition | undefined) {
  return useDefinitionMutation((input: CourseInput) =>
    course ? updateCourse(course.id, { ...input, version: course.version }) : createCourse(input),
  );
}

export function usePublishCourse() {
  return useDefinitionMutation((id: string) => publishCourse(id));
}

export function useArchiveCourse() {
  return useDefinitionMutation((id: string) => archiveCourse(id));
}

export function useDeleteCourse() {
  return useMutation({ mutationFn: (id: string) => deleteCourse(id) });
}
