import { useHasPermission } from '../../../auth/AuthContext';
import { IconButton } from '../../../components/IconButton';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { MenuSheet, type MenuItem } from '../../../components/sheet/MenuSheet';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { HrRecord } from '../../../services/generated/api';
import { useReinstateEmployment } from '../../../services/people';
import { isPrivilegedRole } from '../../common/roles';
import { useAction } from '../../common/useAction';
import { useAppNavigation } from '../../routes';
import { TerminationSheet } from './TerminationSheet';

export function RecordMenuButton({ record }: { record: HrRecord }) {
  const { userId, displayName } = record;
  const navigation = useAppNavigation();
  const canManageAccounts = useHasPermission('account.manage');
  const canChangeStatus = useHasPermission('permission.manage') || !record.roles.some(isPrivilegedRole);
  const menu = useDisclosure();
  const terminationSheet = useDisclosure();
  const reinstateEmployment = useReinstateEmployment(userId);
  const reinstateAction = useAction(async () => {
    const message = `${displayName} stays employed as before. Cancelled shifts must be planned again.`;
    if (!(await confirmAction({ title: 'Withdraw the departure?', message, confirmLabel: 'Withdraw' })))
      return;
    await reinstateEmployment.mutateAsync();
    showToast('Departure withdrawn');
  });

  const isTerminated = record.status === 'terminated';
  const hasTermination = record.lastWorkingDate !== null;
  const accountItem: MenuItem = {
    label: 'Account',
    detail: 'Invitation, sign-in details and roles',
    icon: 'key-outline',
    onPress: () => navigation.navigate('Account', { userId }),
  };
  const statusItems: (MenuItem | false)[] = [
    isTerminated && {
      label: 'Rehire',
      detail: 'Continue this record from a new start date',
      icon: 'person-add-outline',
      tone: 'green',
      onPress: () => navigation.navigate('Rehire', { record }),
    },
    !isTerminated && {
      label: hasTermination ? 'Change departure' : 'Record departure',
      detail: 'Deactivate now or after a last day',
      icon: 'log-out-outline',
      tone: 'red',
      onPress: terminationSheet.open,
    },
    hasTermination && {
      label: 'Withdraw departure',
      detail: 'They are staying, or it was a mistake',
      icon: 'arrow-undo-outline',
      tone: 'amber',
      onPress: reinstateAction.onPress,
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
      {menu.isOpen && (
        <MenuSheet
          title={displayName}
          subtitle={
            canChangeStatus
              ? undefined
              : 'Only an administrator can deactivate HR, finance and admin accounts.'
          }
          items={[canManageAccounts && accountItem, ...(canChangeStatus ? statusItems : [])]}
          onClose={menu.close}
        />
      )}
      {terminationSheet.isOpen && <TerminationSheet record={record} onClose={terminationSheet.close} />}
    </>
  );
}
