import type { UseQueryResult } from '@tanstack/react-query';
import { formatDistance } from 'date-fns/formatDistance';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getErrorResponse, isConnectionError } from '../../services/apiErrors';
import { describeError } from '../../services/errorMessages';

export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  if (getErrorResponse(error)?.code === 'not_found')
    return <EmptyState icon="eye-off-outline" title="No longer available" message={describeError(error)} />;
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="amber"
      title="Could not load this"
      message={describeError(error)}
    >
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function StaleDataBanner({ query }: { query: UseQueryResult }) {
  if (!query.isError) return null;
  const age = formatDistance(query.dataUpdatedAt, query.errorUpdatedAt);
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      message={`${isConnectionError(query.error) ? 'Offline' : 'Could not refresh'}. Updated ${age} ago.`}
      action={{ label: 'Retry', onPress: query.refetch, isLoading: query.isFetching }}
    />
  );
}
