import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createOvertimePolicy,
  deleteOvertimePolicy,
  getOvertimeExample,
  listAuditEntries,
  listOvertimePolicies,
  listPermissions,
  listTimezones,
  renameOrganization,
  resetPermissions,
  setPermission,
  signOutAllDevices,
  type GetOvertimeExampleParams,
  type ListAuditEntriesParams,
  type OvertimePolicy,
  type Permission,
  type Role,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

export function useRenameOrganization() {
  return useMutation({ mutationFn: (name: string) => renameOrganization({ name }) });
}

export function useTimezones(search: string) {
  return usePagedQuery(['timezones', search], async () => {
    const page = await listTimezones();
    return {
      ...page,
      items: page.items.filter((name) =>
        name.toLowerCase().includes(search.toLowerCase().replaceAll(' ', '_')),
      ),
    };
  });
}

export function useOvertimePolicies() {
  return useQuery({
    queryKey: ['overtimePolicies'],
    queryFn: async () => (await listOvertimePolicies()).items,
  });
}

export function useOvertimeExample(params: GetOvertimeExampleParams) {
  return useQuery({
    queryKey: ['overtimeExample', params],
    queryFn: () => getOvertimeExample(params),
    placeholderData: keepPreviousData,
  });
}

export function useCreateOvertimePolicy() {
  return useMutation({ mutationFn: (policy: OvertimePolicy) => createOvertimePolicy(policy) });
}

export function useDeleteOvertimePolicy() {
  return useMutation({ mutationFn: (effectiveFrom: string) => deleteOvertimePolicy(effectiveFrom) });
}

export function usePermissions() {
  return useQuery({ queryKey: ['permissions'], queryFn: async () => (await listPermissions()).items });
}

/** Stays pending until the list has reloaded, so a switch can show the new value meanwhile. */
export function useSetPermission() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (permission: Permission) => setPermission(permission),
    onSuccess: () => queryClient.refetchQueries({ queryKey: ['permissions'] }, { cancelRefetch: false }),
  });
}

export function useResetPermissions() {
  return useMutation({ mutationFn: (role: Role) => resetPermissions(role) });
}

export function useSignOutAllDevices() {
  return useMutation({ mutationFn: (userId: string) => signOutAllDevices(userId) });
}

export function useAuditEntries(params: ListAuditEntriesParams) {
  return usePagedQuery(['auditEntries', params], (cursor) => listAuditEntries({ ...params, cursor }));
}
