import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { CourseProgress } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import { describeModuleProgress } from './courseDisplay';
import { useProgressDateFormat } from './useProgressDateFormat';

const STATUS_BADGES = {
  pending: null,
  overdue: <Pill label="Overdue" tone="red" />,
  completed: <Icon name="checkmark-circle" size={24} color="green" />,
};

interface ProgressRowProps {
  /** The course in a person's list, or the person in a course's list. */
  title: string;
  leading: ReactNode;
  progress: CourseProgress;
  onPress?: () => void;
}

export function ProgressRow({ progress, ...rowProps }: ProgressRowProps) {
  const formatProgressDate = useProgressDateFormat();
  const { status, completedModuleCount, moduleCount } = progress;
  return (
    <ListRow {...rowProps} detail={formatProgressDate(progress)} trailing={STATUS_BADGES[status]}>
      {status !== 'completed' && (
        <Row style={styles.progress}>
          <Column isFlexible>
            <ProgressBar
              label={describeModuleProgress(progress)}
              value={completedModuleCount}
              total={moduleCount}
            />
          </Column>
          <Text aria-hidden variant="caption" color="secondary" isTabular>
            {`${completedModuleCount}/${moduleCount}`}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.xs } });
