import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/sheet/confirmAction';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { ShiftSkipReason, WeekCopyInput, WeekCopyResult } from '../../services/generated/api';
import { useCopyPreviousWeek } from '../../services/schedule';
import { useColors } from '../../theme/ThemeContext';
import { SIZES } from '../../theme/tokens';
import { addDaysToDate, formatDateRange } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { useAction } from '../common/useAction';
import { useShiftFormat } from '../roster/useShiftFormat';
import { ListSheet } from './ListSheet';

const SKIP_REASON_TEXTS: Record<ShiftSkipReason, string> = {
  overlap: 'Already has a shift then',
  user_inactive: 'Account is deactivated',
  outside_employment: 'Outside their employment dates',
  invalid_duration: 'The clock change makes it too long or too short',
};

function CopyResultSheet({ result, onClose }: { result: WeekCopyResult; onClose: () => void }) {
  const { formatShift } = useShiftFormat();
  return (
    <ListSheet
      title={`${result.createdCount} copied, ${result.skippedShifts.length} skipped`}
      subtitle="These shifts were not added."
      items={result.skippedShifts}
      getKey={(shift) => shift.sourceShiftId}
      renderRow={(shift) => (
        <ListRow
          title={shift.displayName}
          detail={formatShift(shift)}
          leading={<Avatar name={shift.displayName} />}
        >
          <Text variant="detail" color="amber">
            {SKIP_REASON_TEXTS[shift.reason]}
          </Text>
        </ListRow>
      )}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    />
  );
}

export function CopyWeekButton({ input }: { input: WeekCopyInput }) {
  const colors = useColors();
  const copyPreviousWeek = useCopyPreviousWeek();
  const [result, setResult] = useState<WeekCopyResult | null>(null);

  const action = useAction(async () => {
    const sourceWeek = formatDateRange(addDaysToDate(input.from, -7), addDaysToDate(input.from, -1));
    const isConfirmed = await confirmAction({
      title: 'Copy last week?',
      message: `The shifts of ${sourceWeek} that match your filter become drafts in this week. Nobody sees them until you publish.`,
      confirmLabel: 'Copy as drafts',
    });
    if (!isConfirmed) return;
    const copyResult = await copyPreviousWeek.mutateAsync(input);
    if (copyResult.skippedShifts.length > 0) setResult(copyResult);
    else if (copyResult.createdCount > 0)
      showToast(`${formatCount(copyResult.createdCount, 'shift')} copied`);
    else showToast('Last week has no shifts to copy', 'error');
  });

  return (
    <>
      {copyPreviousWeek.isPending ? (
        <ActivityIndicator aria-label="Copying" color={colors.accent} style={styles.spinner} />
      ) : (
        <IconButton icon="copy-outline" label="Copy last week" onPress={action.onPress} />
      )}
      {result && <CopyResultSheet result={result} onClose={() => setResult(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: SIZES.touchTarget } });
