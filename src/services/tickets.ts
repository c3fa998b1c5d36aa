import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  assignTicket,
  countTickets,
  createTicket,
  createTicketComment,
  getTicket,
  listTicketAssignees,
  listTicketComments,
  listTickets,
  setTicketStatus,
  updateTicket,
  type TicketCommentInput,
  type TicketDetailsInput,
  type TicketFilter,
  type TicketInput,
  type TicketStatusInput,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

const COMMENT_PAGE_SIZE = 30;

const buildTicketKey = (id: string) => ['tickets', 'detail', id];

export function useTickets(filter: TicketFilter, search: string) {
  return usePagedQuery(['tickets', 'list', filter, search], (cursor) =>
    listTickets({ filter, search, cursor }),
  );
}

export function useTicketCounts() {
  return useQuery({ queryKey: ['tickets', 'counts'], queryFn: () => countTickets() });
}

export function useTicketAssignees(search: string) {
  return usePagedQuery(['tickets', 'assignees', search], (cursor) => listTicketAssignees({ search, cursor }));
}

export function useTicket(id: string) {
  return useQuery({ queryKey: buildTicketKey(id), queryFn: () => getTicket(id) });
}

/** Newest first. */
export function useTicketComments(id: string) {
  return usePagedQuery([...buildTicketKey(id), 'comments'], (cursor) =>
    listTicketComments(id, { cursor, limit: COMMENT_PAGE_SIZE }),
  );
}

export function useCreateTicket() {
  return useMutation({ mutationFn: (input: TicketInput) => createTicket(input) });
}

export function useUpdateTicket(id: string) {
  return useMutation({ mutationFn: (input: TicketDetailsInput) => updateTicket(id, input) });
}

export function useAssignTicket(id: string) {
  return useMutation({ mutationFn: (assigneeId: string | null) => assignTicket(id, { assigneeId }) });
}

export function useCreateTicketComment(id: string) {
  return useMutation({ mutationFn: (input: TicketCommentInput) => createTicketComment(id, input) });
}

export function useSetTicketStatus(id: string) {
  const queryClient = useQueryClient();
  const queryKey = buildTicketKey(id);
  return useMutation({
    mutationFn: (input: TicketStatusInput) => setTicketStatus(id, input),
    onSuccess: (ticket) => queryClient.setQueryData(queryKey, ticket),
    // A refusal usually means that someone else changed the ticket first.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
