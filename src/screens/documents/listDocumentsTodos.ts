import { compact } from 'es-toolkit/array/compact';
import type {
  DocumentProblemCounts,
  DocumentProblemFilter,
  OwnDocumentCounts,
} from '../../services/generated/api';
import { formatCount, joinDetails } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';
import type { AppNavigation } from '../routes';

function buildExpiryDisplay({ expiredCount, expiringCount }: OwnDocumentCounts | DocumentProblemCounts) {
  return {
    detail: joinDetails(
      expiredCount > 0 && `${expiredCount} expired`,
      expiringCount > 0 && `${expiringCount} expiring within 30 days`,
    ),
    icon: 'hourglass-outline',
    tone: expiredCount > 0 ? 'red' : 'amber',
  } as const;
}

function listOwnTodos(counts: OwnDocumentCounts, navigation: AppNavigation): TodoItem[] {
  const { rejectedCount, missingCount } = counts;
  const renewalCount = counts.expiringCount + counts.expiredCount;
  const onPress = () => navigation.navigate('Documents');
  return compact<TodoItem | false>([
    rejectedCount > 0 && {
      key: 'documents.own.rejected',
      title: `HR returned ${formatCount(rejectedCount, 'document')}`,
      detail: 'See why, and upload again',
      icon: 'arrow-undo-outline',
      tone: 'red',
      onPress,
    },
    missingCount > 0 && {
      key: 'documents.own.missing',
      title: `Upload ${formatCount(missingCount, 'document')}`,
      detail: 'Required for your record',
      icon: 'cloud-upload-outline',
      tone: 'indigo',
      onPress,
    },
    renewalCount > 0 && {
      key: 'documents.own.expiring',
      title: `Renew ${renewalCount} of your documents`,
      ...buildExpiryDisplay(counts),
      onPress,
    },
  ]);
}

function listReviewerTodos(counts: DocumentProblemCounts, navigation: AppNavigation): TodoItem[] {
  const { pendingReviewCount, missingCount } = counts;
  const renewalCount = counts.expiringCount + counts.expiredCount;
  const buildLink = (filter: DocumentProblemFilter) => ({
    key: `documents.${filter}`,
    onPress: () => navigation.navigate('DocumentProblems', { filter }),
  });
  return compact<TodoItem | false>([
    pendingReviewCount > 0 && {
      ...buildLink('pending_review'),
      title: `${formatCount(pendingReviewCount, 'document')} to review`,
      detail: 'Verify, or return with a reason',
      icon: 'document-text-outline',
      tone: 'indigo',
    },
    renewalCount > 0 && {
      ...buildLink('expiring'),
      title: `${formatCount(renewalCount, 'document')} to renew`,
      ...buildExpiryDisplay(counts),
    },
    missingCount > 0 && {
      ...buildLink('missing'),
      title: `${formatCount(missingCount, 'document')} missing`,
      detail: 'Required, and not on file',
      icon: 'alert-circle-outline',
      tone: 'red',
    },
  ]);
}

export function listDocumentsTodos({ dashboard: { documents }, navigation }: TodoContext): TodoItem[] {
  if (!documents) return [];
  const reviewerTodos = documents.employees ? listReviewerTodos(documents.employees, navigation) : [];
  return [...listOwnTodos(documents.own, navigation), ...reviewerTodos];
}
