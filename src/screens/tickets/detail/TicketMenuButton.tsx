import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/sheet/MenuSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Ticket, TicketAction } from '../../../services/generated/api';
import { useAppNavigation } from '../../routes';
import { useAssignAction } from './useAssignAction';
import { useCloseAction } from './useCloseAction';

export function TicketMenuButton({ ticket }: { ticket: Ticket }) {
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const assignAction = useAssignAction(ticket);
  const closeAction = useCloseAction(ticket);

  const allItems: (MenuItem & { action: TicketAction })[] = [
    { action: 'assign', label: 'Change assignee', icon: 'person-outline', onPress: assignAction.onPress },
    {
      action: 'edit',
      label: 'Edit details',
      icon: 'create-outline',
      onPress: () => navigation.navigate('TicketForm', { ticket }),
    },
    {
      action: 'close',
      label: 'Close ticket',
      icon: 'archive-outline',
      tone: 'red',
      onPress: closeAction.onPress,
    },
  ];
  const items = allItems.filter(({ action }) => ticket.allowedActions.includes(action));
  if (items.length === 0) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={`Ticket ${ticket.number}`} items={items} onClose={menu.close} />}
      {assignAction.sheet}
    </>
  );
}
