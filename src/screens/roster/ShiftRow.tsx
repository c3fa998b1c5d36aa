import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useForegroundColor } from '../../components/useForegroundColor';
import type { Shift } from '../../services/generated/api';
import { RADIUS } from '../../theme/tokens';
import { describeShiftAssignment } from './shiftDisplay';
import { useShiftFormat } from './useShiftFormat';

interface ShiftRowProps {
  shift: Shift;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ShiftRow({ shift, ...rowProps }: ShiftRowProps) {
  const { formatShiftTimes, getShiftTone } = useShiftFormat();
  const backgroundColor = useForegroundColor(getShiftTone(shift));
  return (
    <ListRow
      title={formatShiftTimes(shift)}
      detail={describeShiftAssignment(shift)}
      leading={<View style={[styles.bar, { backgroundColor }]} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ bar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.full } });
