import { useQuery } from '@tanstack/react-query';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDevice } from '../../../device/DeviceContext';
import { useReminderPreference } from './reminderPreference';

export function ReminderSection() {
  const device = useDevice();
  const { isEnabled } = useReminderPreference();
  // Always stale, so it is read again on returning from the phone's settings.
  const permissionQuery = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => device.notifier.hasPermission(),
    staleTime: 0,
  });

  const setEnabled = async (isOn: boolean) => {
    if (isOn) await device.notifier.requestPermission();
    useReminderPreference.setState({ isEnabled: isOn });
    await permissionQuery.refetch();
  };
  const allowNotifications = async () => {
    if (await device.notifier.requestPermission()) await setEnabled(true);
    else await device.openAppSettings();
  };

  return (
    <Section label="Notifications">
      <ListCard>
        <SwitchRow
          label="Shift reminders"
          detail="An hour before, and if you forget to check out"
          leading={<IconBox icon="alarm-outline" tone="green" />}
          isOn={isEnabled}
          onChange={setEnabled}
        />
      </ListCard>
      {isEnabled && permissionQuery.data === false && (
        <Banner
          tone="amber"
          icon="notifications-off-outline"
          message="This phone does not allow notifications from Shiftmark."
          action={{ label: 'Allow', onPress: allowNotifications }}
        />
      )}
    </Section>
  );
}
