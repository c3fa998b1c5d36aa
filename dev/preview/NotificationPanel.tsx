import { useStore } from 'zustand';
import { fakeNotifierStore, tapFakeNotification } from '../device/fakeNotifier';

export function NotificationPanel() {
  const { presented, scheduled } = useStore(fakeNotifierStore);
  const [nextReminder] = scheduled;
  if (presented.length === 0 && !nextReminder) return null;
  return (
    <section className="preview-panel preview-collapsible">
      <h2>Notifications</h2>
      {presented.map((notification) => (
        <button
          key={notification.id}
          title={notification.body}
          onClick={() => tapFakeNotification(notification)}
        >
          {notification.title}
        </button>
      ))}
      {nextReminder && (
        <button onClick={() => tapFakeNotification(nextReminder)}>
          Due {new Date(nextReminder.triggerAtMs).toLocaleString()}: {nextReminder.title}
        </button>
      )}
    </section>
  );
}
