import type { DocumentProblemFilter, DocumentType } from '../../services/generated/api';

export type DocumentsScreenParams = {
  /** Without parameters, the current user's documents. */
  Documents: { userId: string } | undefined;
  DocumentProblems: { filter: DocumentProblemFilter } | undefined;
  DocumentTypes: undefined;
  /** A type without an id prefills a new one. */
  DocumentTypeForm: { type?: Partial<DocumentType> };
};
