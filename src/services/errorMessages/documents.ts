export const DOCUMENTS_ERROR_MESSAGES = {
  own_document: 'Someone else in HR has to review your own documents.',
  document_not_pending: 'This document has just been reviewed or replaced. Close it and look again.',
  file_unavailable: 'This upload is no longer available. Choose the file again.',
  expiry_date_required: 'Enter the date on which this document expires.',
};
