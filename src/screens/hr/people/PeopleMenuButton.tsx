import { useHasPermission } from '../../../auth/AuthContext';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/sheet/MenuSheet';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDevice } from '../../../device/DeviceContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ExportPeopleParams } from '../../../services/generated/api';
import type { LookupKind } from '../../../services/lookups';
import { useExportPeople } from '../../../services/people';
import { InvitationCard } from '../../accounts/InvitationCard';
import { useAction } from '../../common/useAction';
import { useAppNavigation } from '../../routes';
import { LOOKUP_KINDS } from '../lookupKinds';

export function PeopleMenuButton({ exportParams }: { exportParams: ExportPeopleParams }) {
  const navigation = useAppNavigation();
  const { files } = useDevice();
  const canEdit = useHasPermission('hr.edit');
  const canManageAccounts = useHasPermission('account.manage');
  const menu = useDisclosure();
  const invitationSheet = useDisclosure();
  const exportPeople = useExportPeople();
  const exportAction = useAction(async () => {
    const { fileName, content } = await exportPeople.mutateAsync(exportParams);
    await files.shareText({ name: fileName, mime: 'text/csv', text: content });
  });

  const buildLookupItem = (kind: LookupKind): MenuItem => ({
    label: `${LOOKUP_KINDS[kind].label}s`,
    icon: LOOKUP_KINDS[kind].icon,
    tone: 'neutral',
    onPress: () => navigation.navigate('LookupEntries', { kind }),
  });
  const items: (MenuItem | false)[] = [
    canEdit &&
      canManageAccounts && {
        label: 'Import people',
        detail: 'From a CSV or Excel file',
        icon: 'cloud-upload-outline',
        onPress: () => navigation.navigate('PeopleImport'),
      },
    {
      label: 'Export this list',
      detail: 'As a CSV file',
      icon: 'download-outline',
      tone: 'green',
      onPress: exportAction.onPress,
    },
    canManageAccounts && {
      label: 'Invite everyone',
      detail: 'Who has not signed in yet',
      icon: 'paper-plane-outline',
      tone: 'sky',
      onPress: invitationSheet.open,
    },
    canEdit && buildLookupItem('department'),
    canEdit && buildLookupItem('jobTitle'),
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Import, export and more"
        isDisabled={exportAction.isLoading}
        onPress={menu.open}
      />
      {menu.isOpen && <MenuSheet title="People" items={items} onClose={menu.close} />}
      {invitationSheet.isOpen && (
        <Sheet title="Invite everyone" onClose={invitationSheet.close}>
          <InvitationCard />
        </Sheet>
      )}
    </>
  );
}
