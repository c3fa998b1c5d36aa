import { useMutation, useQuery } from '@tanstack/react-query';
import { createCheckpoint, listCheckpoints, revokeCheckpoint, type CheckpointInput } from './generated/api';

export function useCheckpoints() {
  return useQuery({ queryKey: ['checkpoints'], queryFn: async () => (await listCheckpoints()).items });
}

export function useCreateCheckpoint() {
  return useMutation({ mutationFn: (input: CheckpointInput) => createCheckpoint(input) });
}

export function useRevokeCheckpoint() {
  return useMutation({ mutationFn: (id: string) => revokeCheckpoint(id) });
}
