import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { PickedFile } from '../device/FileAccess';
import { useFileUpload } from './files';
import { importPeople, previewImport, type PreviewImportParams } from './generated/api';

export function useImportPreview(file: PickedFile, params: PreviewImportParams) {
  const { sendFile, progress } = useFileUpload((body, options) => previewImport(body, params, options));
  const query = useQuery({
    queryKey: ['importPreview', file.uri, params],
    queryFn: () => sendFile(file),
    placeholderData: keepPreviousData,
    // A refetch would upload the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  return { query, progress };
}

export function useImportPeople(params: PreviewImportParams) {
  const { sendFile } = useFileUpload((body, options) => importPeople(body, params, options));
  return useMutation({ mutationFn: sendFile });
}
