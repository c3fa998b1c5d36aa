import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  completeCourseModule,
  getCourse,
  getMediaLink,
  listAssignedCourses,
  submitQuizAttempt,
} from './generated/api';
import { httpClient } from './httpClient';
import { PERSISTED_QUERY } from './queryClient';

/** Someone else's training is HR data, so only the user's own is kept on the phone. */
export function useAssignedCourses(userId: string, isOwn: boolean) {
  return useQuery({
    queryKey: ['assignedCourses', userId],
    queryFn: async () => (await listAssignedCourses(userId)).items,
    ...(isOwn && PERSISTED_QUERY),
  });
}

export function useCourse(id: string) {
  return useQuery({ queryKey: ['course', id], queryFn: () => getCourse(id), ...PERSISTED_QUERY });
}

export function useCompleteModule(courseId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (moduleId: string) => completeCourseModule(courseId, moduleId),
    onSuccess: (course) => queryClient.setQueryData(['course', courseId], course),
  });
}

export function useSubmitQuizAttempt(courseId: string, moduleId: string) {
  return useMutation({
    mutationFn: (optionIndexes: number[]) => submitQuizAttempt(courseId, moduleId, { optionIndexes }),
  });
}

/** An absolute signed URL, valid for minutes. */
export async function fetchMediaUrl(key: string): Promise<string> {
  const { url } = await getMediaLink(key);
  return httpClient.getUri({ url });
}

/** Changes only on `refetch`, because a new URL reloads the player. */
export function useMediaUrl(key: string) {
  return useQuery({
    queryKey: ['mediaUrl', key],
    queryFn: () => fetchMediaUrl(key),
    staleTime: 'static',
    gcTime: 0,
  });
}
