import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { RecordChange } from '../../services/generated/api';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { CHANGE_FIELD_LABELS, formatFieldValue } from './recordFields';

/** Labelled lines in an inset box, under a list row's title. */
export function LabelledLines({
  lines,
  isError,
}: {
  lines: { label: string; text: string }[];
  isError?: boolean;
}) {
  const styles = useStyles();
  const color = isError ? 'red' : 'text';
  if (lines.length === 0) return null;
  return (
    <Column gap="xs" style={[styles.box, isError && styles.error]}>
      {lines.map(({ label, text }, index) => (
        <Text key={index} variant="detail" color={color}>
          <Text variant="detailStrong" color={color}>{`${label}: `}</Text>
          {text}
        </Text>
      ))}
    </Column>
  );
}

function describeChange({ field, oldValues, newValues }: RecordChange): string {
  const formatValues = (values: string[]) => values.map((value) => formatFieldValue(field, value)).join(', ');
  const newText = formatValues(newValues) || 'cleared';
  return oldValues.length > 0 ? `${formatValues(oldValues)} → ${newText}` : newText;
}

export function ChangeList({ changes }: { changes: RecordChange[] }) {
  const lines = changes.flatMap((change) => {
    const label = CHANGE_FIELD_LABELS[change.field];
    return label ? { label, text: describeChange(change) } : [];
  });
  return <LabelledLines lines={lines} />;
}

const useStyles = createStyles((colors) => ({
  box: { marginTop: SPACING.sm, padding: 10, borderRadius: RADIUS.small, backgroundColor: colors.page },
  error: { backgroundColor: colors.tones.red.background },
}));
