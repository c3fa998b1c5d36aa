import { groupBy } from 'es-toolkit/array/groupBy';
import { useCurrentUser } from '../../auth/AuthContext';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { useAppNavigation, type AppNavigation } from '../routes';

function listAdminLinks({ navigate }: AppNavigation) {
  return [
    {
      group: 'Checking in',
      title: 'Sites',
      detail: 'The places where people work',
      icon: 'location-outline',
      tone: 'sky',
      permission: 'organization.manage',
      onPress: () => navigate('Sites'),
    },
    {
      group: 'Checking in',
      title: 'QR codes',
      detail: 'Generate, print and revoke',
      icon: 'qr-code-outline',
      tone: 'indigo',
      permission: 'checkpoint.manage',
      onPress: () => navigate('Checkpoints', { kind: 'qr' }),
    },
    {
      group: 'Checking in',
      title: 'NFC tags',
      detail: 'Register by tapping, and revoke',
      icon: 'radio-outline',
      tone: 'green',
      permission: 'checkpoint.manage',
      onPress: () => navigate('Checkpoints', { kind: 'nfc' }),
    },
    {
      group: 'People',
      title: 'Accounts',
      detail: 'Roles, invitations and deactivation',
      icon: 'key-outline',
      tone: 'pink',
      permission: 'account.manage',
      onPress: () => navigate('Accounts'),
    },
    {
      group: 'People',
      title: 'Teams',
      detail: 'Who manages whom',
      icon: 'people-outline',
      tone: 'amber',
      permission: 'account.manage',
      onPress: () => navigate('Teams'),
    },
    {
      group: 'People',
      title: 'Permissions',
      detail: 'What each role may do',
      icon: 'shield-checkmark-outline',
      tone: 'green',
      permission: 'permission.manage',
      onPress: () => navigate('Permissions'),
    },
    {
      group: 'Settings',
      title: 'Organization',
      detail: 'Name, time zone and overtime',
      icon: 'business-outline',
      tone: 'indigo',
      permission: 'organization.manage',
      onPress: () => navigate('Organization'),
    },
    {
      group: 'Settings',
      title: 'Audit log',
      detail: 'Who changed what, and when',
      icon: 'reader-outline',
      tone: 'neutral',
      permission: 'audit.view',
      onPress: () => navigate('AuditLog'),
    },
  ] as const;
}

export function AdminScreen() {
  const { organization, permissions } = useCurrentUser();
  const links = listAdminLinks(useAppNavigation()).filter((link) => permissions.includes(link.permission));
  return (
    <Screen title="Admin" subtitle={`${organization.name} · organization code “${organization.code}”`}>
      {Object.entries(groupBy(links, (link) => link.group)).map(([group, groupLinks]) => (
        <Section key={group} label={group}>
          <ListCard>
            {groupLinks.map(({ title, detail, icon, tone, onPress }) => (
              <ListRow
                key={title}
                title={title}
                detail={detail}
                leading={<IconBox icon={icon} tone={tone} />}
                onPress={onPress}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
