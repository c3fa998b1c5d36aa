import { useState } from 'react';
import { useHasPermission } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useDocumentProblems, useDocumentTypes } from '../../services/documents';
import type { DocumentProblem, DocumentProblemFilter } from '../../services/generated/api';
import { formatInlineDate } from '../../utils/dates';
import { NoSearchResults } from '../common/NoSearchResults';
import { PagedList } from '../common/PagedList';
import { useAppNavigation } from '../routes';
import { buildStatusPill, describeExpiry } from './documentDisplay';
import { DocumentSheet } from './DocumentSheet';
import { PROBLEM_FILTERS } from './problemFilters';
import { ReviewBadge } from './ReviewBadge';

function ProblemRow({ problem, onPress }: { problem: DocumentProblem; onPress: () => void }) {
  const today = useToday();
  const { getDate } = useTimeFormat();
  const { displayName, documentTypeName, uploadedAt, expiryDate } = problem;
  const isPending = problem.status === 'pending_review';
  const dateText =
    isPending && uploadedAt
      ? `Uploaded ${formatInlineDate(getDate(uploadedAt), today)}`
      : expiryDate && describeExpiry(expiryDate, today);
  return (
    <ListRow
      title={displayName}
      leading={<Avatar name={displayName} />}
      trailing={isPending ? <ReviewBadge /> : <Pill {...buildStatusPill(problem, today)} />}
      onPress={onPress}
    >
      <Text variant="detail" numberOfLines={2}>
        {documentTypeName}
      </Text>
      {dateText ? (
        <Text variant="detail" color="secondary">
          {dateText}
        </Text>
      ) : null}
    </ListRow>
  );
}

function NoProblems({ filter }: { filter: DocumentProblemFilter }) {
  const navigation = useAppNavigation();
  const canEditTypes = useHasPermission('hr.edit');
  const { data: types } = useDocumentTypes();
  if (types?.length !== 0)
    return <EmptyState icon="checkmark-done" tone="green" {...PROBLEM_FILTERS[filter].emptyText} />;
  return (
    <EmptyState
      icon="folder-open-outline"
      title="No document types yet"
      message="Say which documents you keep, and Shiftmark tracks what is missing or expiring."
    >
      {canEditTypes && (
        <Button label="Set up documents" onPress={() => navigation.navigate('DocumentTypes')} />
      )}
    </EmptyState>
  );
}

export function DocumentProblemList({ filter, search }: { filter: DocumentProblemFilter; search: string }) {
  const query = useDocumentProblems(filter, search);
  const [selectedProblem, setSelectedProblem] = useState<DocumentProblem | null>(null);
  return (
    <>
      <PagedList
        query={query}
        getKey={({ userId, documentTypeId }) => `${userId}:${documentTypeId}`}
        renderRow={(problem) => <ProblemRow problem={problem} onPress={() => setSelectedProblem(problem)} />}
        emptyState={search ? <NoSearchResults /> : <NoProblems filter={filter} />}
      />
      {selectedProblem && (
        <DocumentSheet
          userId={selectedProblem.userId}
          documentTypeId={selectedProblem.documentTypeId}
          onClose={() => setSelectedProblem(null)}
        />
      )}
    </>
  );
}
