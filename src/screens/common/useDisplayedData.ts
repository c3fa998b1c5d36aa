import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getErrorResponse } from '../../services/apiErrors';

/** Refetches stale data when its screen regains focus, and withholds data that the server now refuses. */
export function useDisplayedData<Data>(query: UseQueryResult<Data>): Data | undefined {
  const isFocused = useIsFocused();
  const refetchStaleData = useEffectEvent(() => {
    if (query.isStale) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (isFocused) refetchStaleData();
  }, [isFocused]);

  const errorCode = getErrorResponse(query.error)?.code;
  return errorCode === 'forbidden' || errorCode === 'not_found' ? undefined : query.data;
}
