import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';

export function useHasNfc(): boolean {
  const { nfcReader } = useDevice();
  return (
    useQuery({ queryKey: ['nfcSupport'], queryFn: () => nfcReader.isSupported(), staleTime: Infinity })
      .data ?? false
  );
}
