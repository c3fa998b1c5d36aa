import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListSkeleton } from '../../components/Skeleton';
import { HasStaleBannerContext, LoadError, StaleDataBanner } from './QueryErrors';
import { useDisplayedData } from './useDisplayedData';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** For one part among others: a failure is a banner instead of an illustration. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
}

/** The one way to show loaded data: a skeleton, the cause with Retry, or the data with its age after a failure. */
export function QueryView<Data>({ query, skeleton, isSection, children }: QueryViewProps<Data>) {
  const data = useDisplayedData<Data>(query);
  if (data === undefined)
    return query.isError ? (
      <LoadError error={query.error} isSection={isSection} onRetry={query.refetch} />
    ) : (
      (skeleton ?? <ListSkeleton />)
    );
  return (
    <>
      <StaleDataBanner query={query} />
      <HasStaleBannerContext value={query.isError}>{children(data)}</HasStaleBannerContext>
    </>
  );
}
