import { useCurrentUser } from '../../auth/AuthContext';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../routes';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  const { organization, permissions } = useCurrentUser();
  const canManageSites = permissions.includes('organization.manage');
  const canManageCheckpoints = permissions.includes('checkpoint.manage');
  return (
    <Screen title="Admin" subtitle={`${organization.name} · organization code “${organization.code}”`}>
      {(canManageSites || canManageCheckpoints) && (
        <Section label="Checking in">
          <ListCard>
            {canManageSites && (
              <ListRow
                title="Sites"
                detail="The places where people work"
                leading={<IconBox icon="location-outline" tone="sky" />}
                onPress={() => navigation.navigate('Sites')}
              />
            )}
            {canManageCheckpoints && (
              <ListRow
                title="QR codes"
                detail="Generate, print and revoke"
                leading={<IconBox icon="qr-code-outline" tone="indigo" />}
                onPress={() => navigation.navigate('Checkpoints', { kind: 'qr' })}
              />
            )}
            {canManageCheckpoints && (
              <ListRow
                title="NFC tags"
                detail="Register by tapping, and revoke"
                leading={<IconBox icon="radio-outline" tone="green" />}
                onPress={() => navigation.navigate('Checkpoints', { kind: 'nfc' })}
              />
            )}
          </ListCard>
        </Section>
      )}
      {permissions.includes('account.manage') && (
        <Section label="People">
          <ListCard>
            <ListRow
              title="Accounts"
              detail="Roles, invitations and deactivation"
              leading={<IconBox icon="key-outline" tone="pink" />}
              onPress={() => navigation.navigate('Accounts')}
            />
            <ListRow
              title="Teams"
              detail="Who manages whom"
              leading={<IconBox icon="people-outline" tone="amber" />}
              onPress={() => navigation.navigate('Teams')}
            />
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
