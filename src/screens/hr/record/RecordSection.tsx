import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/Card';
import type { Detail } from '../../../components/DetailGrid';
import { Column, Row } from '../../../components/Layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { HrRecord } from '../../../services/generated/api';
import { SPACING } from '../../../theme/tokens';
import type { RecordSheetProps } from './useRecordForm';

function DetailRow({ label, value, isFullWidth }: Detail) {
  const Container = isFullWidth ? Column : Row;
  return (
    <Container accessible gap={isFullWidth ? 'xs' : 'md'} style={styles.row}>
      <Text variant={isFullWidth ? 'detail' : 'body'} color="secondary" style={!isFullWidth && styles.label}>
        {label}
      </Text>
      <Text
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'secondary'}
        selectable
        style={!isFullWidth && styles.value}
      >
        {value || 'Not set'}
      </Text>
    </Container>
  );
}

interface RecordSectionProps {
  label: string;
  record: HrRecord;
  details: Detail[];
  canEdit: boolean;
  EditSheet: ComponentType<RecordSheetProps>;
}

/** One section of a record for reading, with the sheet that edits it. */
export function RecordSection({ label, record, details, canEdit, EditSheet }: RecordSectionProps) {
  const sheet = useDisclosure();
  return (
    <Section label={label} action={canEdit ? { label: 'Edit', onPress: sheet.open } : undefined}>
      <ListCard>
        {details.map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </ListCard>
      {sheet.isOpen && <EditSheet record={record} onClose={sheet.close} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
