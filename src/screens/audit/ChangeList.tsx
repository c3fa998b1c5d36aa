import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { RecordChange } from '../../services/generated/api';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { describeChanges } from './describeChanges';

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

export function ChangeList({ changes }: { changes: RecordChange[] }) {
  return <LabelledLines lines={describeChanges(changes)} />;
}

const useStyles = createStyles((colors) => ({
  box: { marginTop: SPACING.sm, padding: 10, borderRadius: RADIUS.small, backgroundColor: colors.page },
  error: { backgroundColor: colors.tones.red.background },
}));
