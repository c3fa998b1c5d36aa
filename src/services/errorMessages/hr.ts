export const HR_ERROR_MESSAGES = {
  lookup_entry_in_use: 'This is in use, so it cannot be deleted. You can rename it.',
};
