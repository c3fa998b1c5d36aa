export const TICKETS_ERROR_STATUSES = {
  assignee_not_allowed: 403,
  id_taken: 409,
  ticket_status_conflict: 409,
  proof_required: 422,
  comment_required: 422,
} as const;
