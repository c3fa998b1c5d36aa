import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  useAuth,
  useCurrentUser,
  useHasPermission,
  UserSessionContext,
  useUserSession,
} from '../auth/AuthContext';
import { SheetHost } from '../components/sheet/SheetHost';
import { useDevice } from '../device/DeviceContext';
import { ChoosePasswordScreen } from '../screens/auth/ChoosePasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ScanFlowProvider } from '../screens/clock/ScanFlowProvider';
import { ShiftNotificationEffects } from '../screens/roster/notifications/ShiftNotificationEffects';
import { useColors } from '../theme/ThemeContext';
import { MINUTE_MS } from '../utils/duration';
import { MainNavigator } from './MainNavigator';

function SignedInNavigator() {
  const session = useUserSession();
  const colors = useColors();
  const { mustChoosePassword } = useCurrentUser();
  const hasRoster = useHasPermission('attendance.record');
  // As a query, the profile and its permissions also refresh on foreground, on reconnect and after every write.
  useQuery({ queryKey: ['profile'], queryFn: () => session.refreshProfile(), refetchInterval: MINUTE_MS });

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
    >
      <SheetHost>
        {mustChoosePassword ? (
          <ChoosePasswordScreen />
        ) : (
          <ScanFlowProvider>
            <MainNavigator />
            {hasRoster && <ShiftNotificationEffects />}
          </ScanFlowProvider>
        )}
      </SheetHost>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const { session } = useStore(useAuth().store);
  const { notifier } = useDevice();
  useEffect(() => void hideAsync(), []);
  // The next person to use this phone must not see the last one's shifts.
  useEffect(() => {
    if (session) return;
    void notifier.replaceScheduledNotifications([]);
    void notifier.dismissPresentedNotifications();
  }, [session, notifier]);
  if (!session) return <SignInScreen />;
  return (
    <UserSessionContext value={session}>
      <SignedInNavigator />
    </UserSessionContext>
  );
}
