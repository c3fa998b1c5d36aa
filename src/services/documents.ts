import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  countDocumentProblems,
  createDocumentType,
  deleteDocumentVersion,
  listDocumentProblems,
  listDocumentTypes,
  listEmployeeDocuments,
  rejectDocument,
  setDocumentExpiry,
  updateDocumentType,
  uploadDocument,
  verifyDocument,
  type DocumentProblemFilter,
  type DocumentTypeInput,
  type DocumentUploadInput,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

export function useDocumentTypes() {
  return useQuery({ queryKey: ['documentTypes'], queryFn: async () => (await listDocumentTypes()).items });
}

export function useSaveDocumentType(id: string | undefined) {
  return useMutation({
    mutationFn: (input: DocumentTypeInput) =>
      id ? updateDocumentType(id, input) : createDocumentType(input),
  });
}

export function useEmployeeDocuments(userId: string) {
  return useQuery({
    queryKey: ['documents', 'employee', userId],
    queryFn: () => listEmployeeDocuments(userId),
  });
}

export function useDocumentProblems(filter: DocumentProblemFilter, search: string) {
  return usePagedQuery(['documents', 'problems', filter, search], (cursor) =>
    listDocumentProblems({ filter, search, cursor }),
  );
}

export function useDocumentProblemCounts() {
  return useQuery({ queryKey: ['documents', 'counts'], queryFn: () => countDocumentProblems() });
}

export function useUploadDocument(userId: string) {
  return useMutation({ mutationFn: (input: DocumentUploadInput) => uploadDocument(userId, input) });
}

/** Refetches after a failure too, which usually means that someone else changed the version first. */
function useVersionMutation<Input = void>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: () => void queryClient.invalidateQueries({ queryKey: ['documents'] }),
  });
}

export function useVerifyDocument(versionId: string) {
  return useVersionMutation(() => verifyDocument(versionId));
}

export function useRejectDocument(versionId: string) {
  return useVersionMutation((reason: string) => rejectDocument(versionId, { reason }));
}

export function useSetDocumentExpiry(versionId: string) {
  return useVersionMutation((expiryDate: string) => setDocumentExpiry(versionId, { expiryDate }));
}

export function useDeleteDocumentVersion(versionId: string) {
  return useVersionMutation(() => deleteDocumentVersion(versionId));
}
