import { useTimeFormat } from '../../auth/useTimeFormat';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { Text } from '../../components/Text';
import type { Notification } from '../../services/generated/api';
import { useMarkNotificationsRead, useNotifications } from '../../services/notifications';
import { PagedList } from '../common/PagedList';
import { useAction } from '../common/useAction';
import { useAppNavigation } from '../routes';
import { openNotificationSubject, SUBJECT_ICONS } from './notificationSubjects';

function NotificationRow({ notification }: { notification: Notification }) {
  const navigation = useAppNavigation();
  const markRead = useMarkNotificationsRead();
  const { formatDateTime } = useTimeFormat();
  const isUnread = notification.readAt === null;

  const openSubject = () => {
    if (isUnread) markRead.mutate({ id: notification.id, includesEarlier: false });
    openNotificationSubject(navigation, notification);
  };

  return (
    <ListRow
      title={notification.title}
      leading={<IconBox {...SUBJECT_ICONS[notification.subjectType]} />}
      trailing={
        isUnread && (
          <Column role="img" aria-label="Unread">
            <Icon name="ellipse" size={12} color="accent" />
          </Column>
        )
      }
      onPress={openSubject}
    >
      <Text variant="detail" numberOfLines={3}>
        {notification.body}
      </Text>
      <Text variant="detail" color="secondary">
        {formatDateTime(notification.createdAt)}
      </Text>
    </ListRow>
  );
}

export function InboxScreen() {
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const newestUnread = query.data?.find((notification) => notification.readAt === null);
  const markAllAction = useAction(
    async () => newestUnread && markRead.mutateAsync({ id: newestUnread.id, includesEarlier: true }),
  );
  return (
    <ScreenFrame
      title="Inbox"
      actions={
        newestUnread && (
          <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAllAction.onPress} />
        )
      }
    >
      <PagedList
        query={query}
        getKey={(notification) => String(notification.id)}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="Changes to your shifts, and anything else that needs you, will appear here."
          />
        }
      />
    </ScreenFrame>
  );
}
