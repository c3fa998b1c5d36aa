import { groupBy } from 'es-toolkit/array/groupBy';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { confirmAction } from '../../components/sheet/confirmAction';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { usePermissions, useResetPermissions, useSetPermission } from '../../services/administration';
import { Role, type PermissionSetting } from '../../services/generated/api';
import { formatCount, joinDetails } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import { isPrivilegedRole, ROLES } from '../common/roles';
import { useAction } from '../common/useAction';
import { PERMISSION_TEXTS } from './permissionTexts';

const ROLE_OPTIONS = Object.values(Role).map((value) => ({ value, label: ROLES[value].label }));

function PermissionSwitch({ setting: { role, key, allowed, isDefault } }: { setting: PermissionSetting }) {
  const setPermission = useSetPermission();
  const { label, detail } = PERMISSION_TEXTS[key];
  const toggleAction = useAction(async () => {
    await setPermission.mutateAsync({ role, key, allowed: !allowed });
    showToast('Permission saved');
  });
  return (
    <SwitchRow
      label={label}
      detail={joinDetails(!isDefault && 'Changed', detail)}
      isOn={setPermission.isPending ? setPermission.variables.allowed : allowed}
      onChange={toggleAction.onPress}
    />
  );
}

function RolePermissions({ role, settings }: { role: Role; settings: PermissionSetting[] }) {
  const resetPermissions = useResetPermissions();
  const changedCount = settings.filter((setting) => !setting.isDefault).length;
  const resetAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Reset to defaults?',
      message: `Everyone with the ${ROLES[role].label} role gets its standard permissions at once.`,
      confirmLabel: 'Reset to defaults',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resetPermissions.mutateAsync(role);
    showToast('Defaults restored');
  });

  return (
    <>
      {changedCount > 0 && (
        <Banner
          tone="indigo"
          icon="options-outline"
          message={`${formatCount(changedCount, 'change')} from the defaults`}
          action={{ label: 'Reset', ...resetAction }}
        />
      )}
      {Object.entries(groupBy(settings, ({ key }) => PERMISSION_TEXTS[key].group)).map(
        ([group, groupSettings]) => (
          <Section key={group} label={group}>
            <ListCard>
              {groupSettings.map((setting) => (
                <PermissionSwitch key={setting.key} setting={setting} />
              ))}
            </ListCard>
          </Section>
        ),
      )}
    </>
  );
}

export function PermissionsScreen() {
  const query = usePermissions();
  const [role, setRole] = useState<Role>('employee');
  return (
    <Screen title="Permissions" subtitle="Changes apply at once" onRefresh={query.refetch}>
      <FilterChips options={ROLE_OPTIONS} value={role} onChange={setRole} />
      <Text variant="detail" color="secondary">
        {isPrivilegedRole(role)
          ? 'This role’s permissions reach everyone in the organization.'
          : 'This role’s permissions reach only the teams that a person manages.'}
      </Text>
      <QueryView query={query}>
        {(settings) => (
          <RolePermissions
            key={role}
            role={role}
            settings={settings.filter((setting) => setting.role === role)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
