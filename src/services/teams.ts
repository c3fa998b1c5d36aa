import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createTeam,
  deleteTeam,
  listTeams,
  setTeamMembership,
  updateTeam,
  type TeamInput,
  type TeamMembershipInput,
} from './generated/api';
import { PERSISTED_QUERY } from './queryClient';

export function useTeams() {
  return useQuery({
    queryKey: ['teams'],
    queryFn: async () => (await listTeams()).items,
    ...PERSISTED_QUERY,
  });
}

export function useSaveTeam(id: string | undefined) {
  return useMutation({ mutationFn: (input: TeamInput) => (id ? updateTeam(id, input) : createTeam(input)) });
}

export function useDeleteTeam() {
  return useMutation({ mutationFn: (id: string) => deleteTeam(id) });
}

export function useSetTeamMembership(teamId: string) {
  return useMutation({ mutationFn: (input: TeamMembershipInput) => setTeamMembership(teamId, input) });
}
