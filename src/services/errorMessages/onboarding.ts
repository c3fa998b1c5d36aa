export const ONBOARDING_ERROR_MESSAGES = {
  stale_template: 'Someone else has changed this template. Save again to replace their version with yours.',
  template_archived: 'This template has been archived. Choose another.',
  run_already_open: 'This person already has onboarding in progress.',
  run_closed: 'This onboarding has ended, so it cannot be changed.',
  step_condition_unmet: 'Something is still missing for this step.',
  step_already_done: 'This step is already done.',
  step_limit_exceeded: 'This checklist has no room for more steps.',
  already_reminded: 'They have already had a reminder today.',
  no_pending_steps: 'Nothing is waiting for them right now.',
  document_type_unavailable: 'A step asks for a document that is archived, or that only HR may upload.',
  signed_name_mismatch: 'Type your full name as it is on your record.',
};
