export const ONBOARDING_ERROR_STATUSES = {
  stale_template: 409,
  template_archived: 409,
  run_already_open: 409,
  run_closed: 409,
  step_condition_unmet: 409,
  step_already_done: 409,
  step_limit_exceeded: 409,
  already_reminded: 409,
  no_pending_steps: 409,
  document_type_unavailable: 422,
  signed_name_mismatch: 422,
} as const;
