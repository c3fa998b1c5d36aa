import { Button } from '../../components/Button';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import { useSignOutAllDevices } from '../../services/administration';
import type { User } from '../../services/generated/api';
import { useAction } from '../common/useAction';

export function SignOutAllDevicesButton({ user }: { user: User }) {
  const signOutAllDevices = useSignOutAllDevices();
  const action = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Sign out ${user.displayName}?`,
      message:
        'Use this for a lost phone. They can sign in again with their password, and entries already on the phone still sync.',
      confirmLabel: 'Sign out everywhere',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await signOutAllDevices.mutateAsync(user.id);
    showToast('Signed out of all devices');
  });
  return <Button label="Sign out of all devices" icon="log-out-outline" variant="secondary" {...action} />;
}
