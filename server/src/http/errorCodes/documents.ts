export const DOCUMENTS_ERROR_STATUSES = {
  own_document: 403,
  document_not_pending: 409,
  file_unavailable: 422,
  expiry_date_required: 422,
} as const;
