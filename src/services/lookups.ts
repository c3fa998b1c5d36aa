import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createDepartment,
  createJobTitle,
  deleteDepartment,
  deleteJobTitle,
  listDepartments,
  listJobTitles,
  renameDepartment,
  renameJobTitle,
  type LookupEntryInput,
} from './generated/api';

const LOOKUP_OPERATIONS = {
  department: {
    list: listDepartments,
    create: createDepartment,
    rename: renameDepartment,
    delete: deleteDepartment,
  },
  jobTitle: { list: listJobTitles, create: createJobTitle, rename: renameJobTitle, delete: deleteJobTitle },
};

export type LookupKind = keyof typeof LOOKUP_OPERATIONS;

/** The organization's departments or job titles, sorted by name. */
export function useLookupEntries(kind: LookupKind) {
  return useQuery({
    queryKey: ['lookupEntries', kind],
    queryFn: async () => (await LOOKUP_OPERATIONS[kind].list()).items,
  });
}

export function useSaveLookupEntry(kind: LookupKind, id?: string) {
  const { create, rename } = LOOKUP_OPERATIONS[kind];
  return useMutation({ mutationFn: (input: LookupEntryInput) => (id ? rename(id, input) : create(input)) });
}

export function useDeleteLookupEntry(kind: LookupKind) {
  return useMutation({ mutationFn: (id: string) => LOOKUP_OPERATIONS[kind].delete(id) });
}
