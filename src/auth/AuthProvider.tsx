import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { startQueryPersistence } from '../services/queryClient';
import { AuthContext } from './AuthContext';
import type { AuthController } from './AuthController';

function useRestoration(auth: AuthController): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const { stopPersistence, restoration } = startQueryPersistence(auth.queryClient);
    // The persister discards a cache that it cannot read.
    Promise.all([auth.restoreSession(), restoration.catch(noop)]).then(
      () => setIsRestored(true),
      showBoundary,
    );
    return stopPersistence;
  }, [auth, showBoundary]);
  return isRestored;
}

/** Syncs at start, on reconnect and on returning to the foreground. */
function SyncTriggers({ auth }: { auth: AuthController }) {
  const { connectivity } = useDevice();
  useEffect(() => {
    let wasOnline = true;
    void auth.syncAllUsers();
    const unsubscribe = connectivity.subscribe((isOnline) => {
      onlineManager.setOnline(isOnline);
      if (isOnline && !wasOnline) void auth.syncAllUsers();
      wasOnline = isOnline;
    });
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void auth.syncAllUsers();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [auth, connectivity]);
  return null;
}

export function AuthProvider({ auth, children }: { auth: AuthController; children: ReactNode }) {
  if (!useRestoration(auth)) return null;
  return (
    <AuthContext value={auth}>
      <QueryClientProvider client={auth.queryClient}>
        <SyncTriggers auth={auth} />
        {children}
      </QueryClientProvider>
    </AuthContext>
  );
}
