export const DOCUMENT_JOBS = [];
