import { Button } from '../../components/Button';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import type { User } from '../../services/generated/api';
import { useSetUserActive } from '../../services/users';
import { useAction } from '../common/useAction';

export function AccountStatusButton({ user }: { user: User }) {
  const setUserActive = useSetUserActive(user.id);
  const deactivateAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Deactivate ${user.displayName}?`,
      message:
        'They are signed out and cannot sign in again. Their hours stay, and entries still on their phone will sync.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await setUserActive.mutateAsync(false);
    showToast('Account deactivated');
  });
  const reactivateAction = useAction(async () => {
    await setUserActive.mutateAsync(true);
    showToast('Account reactivated');
  });
  return user.active ? (
    <Button label="Deactivate account" variant="danger" {...deactivateAction} />
  ) : (
    <Button label="Reactivate account" variant="secondary" {...reactivateAction} />
  );
}
