import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createUser,
  deactivateUser,
  getUser,
  issueSignInCode,
  listUsers,
  reactivateUser,
  updateUser,
  type ListUsersParams,
  type UserInput,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

export function useUsers(params: ListUsersParams) {
  return usePagedQuery(['users', params], (cursor) => listUsers({ ...params, cursor }));
}

export function useUser(id: string) {
  return useQuery({ queryKey: ['user', id], queryFn: () => getUser(id) });
}

export function useSaveUser(id: string | undefined) {
  return useMutation({ mutationFn: (input: UserInput) => (id ? updateUser(id, input) : createUser(input)) });
}

export function useSetUserActive(id: string) {
  return useMutation({
    mutationFn: (isActive: boolean) => (isActive ? reactivateUser(id) : deactivateUser(id)),
  });
}

export function useIssueSignInCode() {
  return useMutation({ mutationFn: (userId: string) => issueSignInCode(userId) });
}
