import { ListCard } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { StepAction } from './actions/StepAction';
import type { StepProps } from './stepProps';
import { StepRow } from './StepRow';

export function NextStepCard({ run, step, onOpen }: StepProps & { onOpen: () => void }) {
  const styles = useStyles();
  const note = step.reason ?? step.instructions;
  return (
    <ListCard>
      <Column style={styles.content}>
        <StepRow run={run} step={step} onPress={onOpen} />
        {note ? (
          <Column style={styles.note}>
            <Text variant="detail">
              {step.reason ? <Text variant="detailStrong">HR: </Text> : null}
              {note}
            </Text>
          </Column>
        ) : null}
        <StepAction key={step.order} run={run} step={step} />
      </Column>
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingTop: 2, paddingBottom: 14 },
  note: { marginBottom: SPACING.md, padding: 10, borderRadius: RADIUS.small, backgroundColor: colors.page },
}));
