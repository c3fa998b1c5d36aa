import type { DocumentProblemCounts, DocumentProblemFilter } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';

interface ProblemFilterDisplay {
  label: string;
  tone: Tone;
  getCount: (counts: DocumentProblemCounts) => number;
  emptyText: { title: string; message: string };
}

export const PROBLEM_FILTERS: Record<DocumentProblemFilter, ProblemFilterDisplay> = {
  pending_review: {
    label: 'To review',
    tone: 'indigo',
    getCount: (counts) => counts.pendingReviewCount,
    emptyText: { title: 'Nothing to review', message: 'Documents that people upload wait here for you.' },
  },
  expiring: {
    label: 'Expiring',
    tone: 'amber',
    getCount: (counts) => counts.expiringCount + counts.expiredCount,
    emptyText: {
      title: 'Nothing is expiring',
      message: 'A document appears here 30 days before it expires.',
    },
  },
  missing: {
    label: 'Missing',
    tone: 'red',
    getCount: (counts) => counts.missingCount,
    emptyText: { title: 'Nothing is missing', message: 'Everyone has handed in the documents you require.' },
  },
};
