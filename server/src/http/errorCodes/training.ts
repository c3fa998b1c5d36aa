export const TRAINING_ERROR_STATUSES = {
  media_link_invalid: 403,
  course_not_assigned: 403,
  course_changed: 409,
  course_not_draft: 409,
  course_not_published: 409,
  course_empty: 409,
  quiz_not_passed: 409,
} as const;
