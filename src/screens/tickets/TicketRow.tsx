import { StyleSheet } from 'react-native';
import { IconBox } from '../../components/IconBox';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import type { TicketListItem } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { useTicketDisplay } from './useTicketDisplay';

export function TicketRow({ ticket, onPress }: { ticket: TicketListItem; onPress: () => void }) {
  const { icon, tone, statusPill, duePill, assigneeText } = useTicketDisplay(ticket);
  return (
    <ListRow
      title={ticket.title}
      detail={joinDetails(`#${ticket.number}`, ticket.category, assigneeText)}
      leading={<IconBox icon={icon} tone={tone} />}
      onPress={onPress}
    >
      <Row gap="xs" canWrap style={styles.pills}>
        <Pill {...statusPill} />
        {duePill && <Pill {...duePill} />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ pills: { paddingTop: SPACING.sm } });
