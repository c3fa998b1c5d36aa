import type { DocumentTypeInput } from '../../src/services/generated/api';

/** HR uploads it, unless `review` says what became of the employee's own upload. */
export interface DemoUpload {
  daysAgo: number;
  expiresInDays?: number;
  review?: 'pending' | 'verified' | { reason: string };
}

export interface DemoDocumentType {
  input: Partial<DocumentTypeInput> & Pick<DocumentTypeInput, 'name' | 'category'>;
  /** Omitted for a type that is not tied to job titles. */
  jobTitleNames?: string[];
  /** Uploads are images of a card in this colour, and otherwise PDFs. */
  cardColor?: string;
  /** Everyone else of whom the type is required has one valid upload. */
  uploadsByUsername: Record<string, DemoUpload[]>;
}

export const DEMO_DOCUMENT_TYPES: DemoDocumentType[] = [
  {
    input: { name: 'Employment contract', category: 'contract' },
    uploadsByUsername: { 'theodore.oyelaran-whitfield': [{ daysAgo: 2, review: 'pending' }] },
  },
  {
    input: {
      name: 'ID or work permit',
      category: 'identity',
      hasExpiry: true,
      instructions: 'Lay it flat in good light, with all four corners and the expiry date in view.',
    },
    cardColor: '#2f5fa8',
    uploadsByUsername: {
      'maya.chen': [
        { daysAgo: 320, expiresInDays: 45, review: 'verified' },
        { daysAgo: 1, expiresInDays: 775, review: 'pending' },
      ],
      'omar.said': [
        { daysAgo: 3, expiresInDays: 540, review: { reason: 'The expiry date is cut off in the photo.' } },
      ],
      'priya.nair': [{ daysAgo: 340, expiresInDays: 6, review: 'verified' }],
      'zoe.muller': [{ daysAgo: 0, expiresInDays: 1400, review: 'pending' }],
    },
  },
  {
    input: { name: 'First aid certificate', category: 'certificate', hasExpiry: true },
    jobTitleNames: ['Duty manager', 'Receptionist', 'Night auditor'],
    uploadsByUsername: { 'maya.chen': [{ daysAgo: 300, expiresInDays: 19 }] },
  },
  {
    input: { name: 'Food hygiene certificate', category: 'certificate', hasExpiry: true },
    jobTitleNames: ['Head chef', 'Cook', 'Kitchen assistant', 'Barista'],
    cardColor: '#1f7a5a',
    uploadsByUsername: {
      'dev.patel': [],
      'ivo.lang': [{ daysAgo: 280, expiresInDays: -3 }],
      'nina.roth': [{ daysAgo: 4, expiresInDays: 1090, review: 'pending' }],
    },
  },
  {
    input: { name: 'Background check', category: 'screening', isVisibleToEmployee: false },
    uploadsByUsername: {},
  },
  {
    input: { name: 'Probation review', category: 'other', requirement: 'optional' },
    uploadsByUsername: { 'maya.chen': [{ daysAgo: 130 }], 'lena.fox': [{ daysAgo: 60 }] },
  },
];
