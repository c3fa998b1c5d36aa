import { useStore } from 'zustand';
import { useUserSession } from '../../auth/AuthContext';
import { Banner } from '../../components/Banner';
import { isConnectionError } from '../../services/apiErrors';
import { useIsOnline } from '../../services/useIsOnline';
import { formatCount } from '../../utils/text';
import { useQueuedEvents } from './useClock';

export function SyncBanner() {
  const { sync } = useUserSession();
  const { error, isSyncing } = useStore(sync.store);
  const isOffline = !useIsOnline() || isConnectionError(error);
  const pendingCount = useQueuedEvents().filter((event) => event.syncState === 'pending').length;
  const pendingText = `${formatCount(pendingCount, 'entry', 'entries')} saved on this phone.`;
  if (!isOffline && !error)
    return (
      pendingCount > 0 && (
        <Banner tone="sky" icon="cloud-upload-outline" message={`Syncing. ${pendingText}`} />
      )
    );

  const detail = pendingCount > 0 ? pendingText : 'You can still check in and out.';
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      message={`${isOffline ? 'Offline' : 'Cannot sync right now'}. ${detail}`}
      action={{ label: 'Retry', onPress: () => sync.requestSync(), isLoading: isSyncing }}
    />
  );
}
