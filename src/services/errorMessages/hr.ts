export const HR_ERROR_MESSAGES = {
  lookup_entry_in_use: 'This is in use, so it cannot be deleted. You can rename it.',
  stale_record: 'Someone changed this record while you were editing.',
  employee_number_taken: 'Someone already has this employee number.',
  user_already_active: 'This person is already employed.',
  date_before_start: 'This date is before the start date.',
  date_before_departure: 'This date is before their last working day.',
  birth_date_in_future: 'A date of birth must be in the past.',
  import_file_unreadable: 'This file cannot be read. Save it as CSV or Excel (.xlsx), without a password.',
  import_quote_unclosed:
    'A cell in this file opens a quotation mark and never closes it. Save it again from your spreadsheet.',
  import_file_empty: 'This file has no people in it. It needs a row of headings, then a row for each person.',
  import_limit_exceeded:
    'A file can hold up to 10,000 people and 200 columns. Split it and import each part.',
  import_date_order_required: 'Choose whether the day or the month comes first in dates.',
};
