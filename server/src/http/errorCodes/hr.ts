export const HR_ERROR_STATUSES = {
  lookup_entry_in_use: 409,
} as const;
