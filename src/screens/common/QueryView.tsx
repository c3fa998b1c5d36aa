import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListSkeleton } from '../../components/Skeleton';
import { LoadError, StaleDataBanner } from './QueryErrors';
import { useDisplayedData } from './useDisplayedData';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The one way to show loaded data: a skeleton, the cause with Retry, or the data with its age after a failure. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const data = useDisplayedData<Data>(query);
  if (data === undefined)
    return query.isError ? (
      <LoadError error={query.error} onRetry={query.refetch} />
    ) : (
      (skeleton ?? <ListSkeleton />)
    );
  return (
    <>
      <StaleDataBanner query={query} />
      {children(data)}
    </>
  );
}
