export const TICKETS_ERROR_MESSAGES = {
  assignee_not_allowed: 'You cannot assign tickets to this person. Choose someone else.',
  id_taken: 'This could not be saved. Go back and try again.',
  ticket_status_conflict: 'Someone has just changed this ticket. Check its status.',
  proof_required: 'Add a photo, a file or a note first.',
  comment_required: 'Say why you are reopening this ticket.',
};
