import { useMutation, useQuery } from '@tanstack/react-query';
import {
  countInvitees,
  issueInvitationCodes,
  mailInvitations,
  type InvitationCodeInput,
  type InvitationMailInput,
} from './generated/api';

export function useInviteeCounts(createdSince: string | undefined) {
  return useQuery({
    queryKey: ['inviteeCounts', createdSince],
    queryFn: () => countInvitees({ createdSince }),
  });
}

export function useMailInvitations() {
  return useMutation({ mutationFn: (input: InvitationMailInput) => mailInvitations(input) });
}

export function useIssueInvitationCodes() {
  return useMutation({ mutationFn: (input: InvitationCodeInput) => issueInvitationCodes(input) });
}
