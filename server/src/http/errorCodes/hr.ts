export const HR_ERROR_STATUSES = {
  lookup_entry_in_use: 409,
  stale_record: 409,
  employee_number_taken: 409,
  user_already_active: 409,
  date_before_start: 422,
  date_before_departure: 422,
  birth_date_in_future: 422,
  import_file_unreadable: 422,
  import_quote_unclosed: 422,
  import_file_empty: 422,
  import_limit_exceeded: 422,
  import_date_order_required: 422,
} as const;
