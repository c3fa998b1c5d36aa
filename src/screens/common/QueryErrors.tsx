import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { formatDistance } from 'date-fns/formatDistance';
import { createContext, use } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getErrorResponse, isConnectionError } from '../../services/apiErrors';
import { describeError } from '../../services/errorMessages';

/** True below a StaleDataBanner that is showing, so that nested queries do not repeat it. */
export const HasStaleBannerContext = createContext(false);

interface LoadErrorProps {
  error: unknown;
  isSection?: boolean;
  onRetry: () => unknown;
}

const getErrorIcon = (error: unknown) =>
  isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline';

export function LoadError({ error, isSection, onRetry }: LoadErrorProps) {
  const message = describeError(error);
  if (getErrorResponse(error)?.code === 'not_found')
    return <EmptyState icon="eye-off-outline" title="No longer available" message={message} />;

  const content = {
    icon: getErrorIcon(error),
    tone: 'amber',
    title: 'Could not load this',
    message,
  } as const;
  if (isSection) return <Banner {...content} action={{ label: 'Retry', onPress: onRetry }} />;
  return (
    <EmptyState {...content}>
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function StaleDataBanner({ query }: { query: UseQueryResult }) {
  const queryClient = useQueryClient();
  const hasOuterBanner = use(HasStaleBannerContext);
  if (!query.isError || hasOuterBanner) return null;

  const age = formatDistance(query.dataUpdatedAt, query.errorUpdatedAt);
  const refetchFailedQueries = () =>
    queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  return (
    <Banner
      tone="amber"
      icon={getErrorIcon(query.error)}
      message={`${isConnectionError(query.error) ? 'Offline' : 'Could not refresh'}. Updated ${age} ago.`}
      action={{ label: 'Retry', onPress: refetchFailedQueries, isLoading: query.isFetching }}
    />
  );
}
