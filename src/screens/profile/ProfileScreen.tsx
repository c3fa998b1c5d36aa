import Constants from 'expo-constants';
import { useAuth, useCurrentUser, useHasPermission } from '../../auth/AuthContext';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/OptionRow';
import { PersonCard } from '../../components/PersonCard';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { confirmAction } from '../../components/sheet/confirmAction';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { setThemePreference, useThemePreference, type ThemePreference } from '../../theme/themePreference';
import { formatCount } from '../../utils/text';
import { useQueuedRequests } from '../attendance/useOwnRequests';
import { ROLES } from '../common/roles';
import { useAction } from '../common/useAction';
import { ReminderSection } from '../roster/notifications/ReminderSection';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { SyncSection } from './SyncSection';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ProfileScreen() {
  const auth = useAuth();
  const user = useCurrentUser();
  const hasRoster = useHasPermission('attendance.record');
  const { preference } = useThemePreference();
  const hasQueuedRequests = useQueuedRequests().length > 0;
  const passwordSheet = useDisclosure();

  const signOutAction = useAction(async () => {
    const pendingCount = auth.queue.listPendingEvents(user.id).length;
    const pendingNote =
      pendingCount > 0
        ? ` ${formatCount(pendingCount, 'entry', 'entries')} will stay on this phone and sync when it is online.`
        : '';
    const requestNote = hasQueuedRequests
      ? ' Your correction requests will be sent when you next sign in on this phone.'
      : '';
    const message = `You will need a connection to sign in again.${pendingNote}${requestNote}`;
    if (await confirmAction({ title: 'Sign out?', message, confirmLabel: 'Sign out', isDestructive: true }))
      await auth.signOut();
  });

  return (
    <Screen title="Profile">
      <PersonCard
        name={user.displayName}
        subtitle={user.organization.name}
        pills={user.roles.map((role) => ({ label: ROLES[role].label, tone: 'indigo' }))}
        details={[
          { label: 'Username', value: user.username },
          { label: 'Team', value: user.teamNames.join(', ') },
          { label: 'E-mail', value: user.email, isFullWidth: true },
        ]}
      />
      <SyncSection />
      {hasRoster && <ReminderSection />}
      <Section label="Theme">
        <SegmentedControl options={THEME_OPTIONS} value={preference} onChange={setThemePreference} />
      </Section>
      <Section label="Account">
        <ListCard>
          <ListRow
            title="Change password"
            leading={<IconBox icon="key-outline" tone="sky" />}
            onPress={passwordSheet.open}
          />
          <ListRow
            title="Sign out"
            leading={<IconBox icon="log-out-outline" tone="red" />}
            onPress={signOutAction.onPress}
          />
        </ListCard>
      </Section>
      <Text variant="detail" color="secondary" isCentered>
        Shiftmark {Constants.expoConfig?.version}
      </Text>
      {passwordSheet.isOpen && <ChangePasswordSheet onClose={passwordSheet.close} />}
    </Screen>
  );
}
