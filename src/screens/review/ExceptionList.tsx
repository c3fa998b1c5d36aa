import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenExceptions } from '../../services/attendance';
import type { AttendanceException } from '../../services/generated/api';
import { SIZES, SPACING } from '../../theme/tokens';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { DecisionSheet, listSharedDecisions } from '../attendance/DecisionSheet';
import { describeException, EXCEPTION_KINDS } from '../attendance/exceptionTexts';
import { PagedList } from '../common/PagedList';
import { useAppNavigation } from '../routes';

interface ExceptionRowProps {
  exception: AttendanceException;
  isSelected: boolean;
  isSelectable: boolean;
  onToggle: () => void;
  onPress: () => void;
}

function ExceptionRow({ exception, isSelected, isSelectable, onToggle, onPress }: ExceptionRowProps) {
  const { formatTime } = useTimeFormat();
  const { title, tone } = EXCEPTION_KINDS[exception.kind];
  const summary = joinDetails(title, formatDate(exception.date));
  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-label={`Select ${exception.displayName}: ${summary}`}
        aria-checked={isSelected}
        disabled={!isSelectable}
        onPress={onToggle}
        style={[styles.checkbox, !isSelectable && styles.disabled]}
      >
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={24}
          color={isSelected ? 'accent' : 'secondary'}
        />
      </Touchable>
      <Column isFlexible>
        <ListRow title={exception.displayName} onPress={onPress}>
          <Text variant="detailStrong" color={tone}>
            {summary}
          </Text>
          <Text variant="detail" color="secondary">
            {describeException(exception, formatTime)}
          </Text>
        </ListRow>
      </Column>
    </Row>
  );
}

export function ExceptionList({ header }: { header: ReactNode }) {
  const navigation = useAppNavigation();
  const query = useOpenExceptions();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [sheetExceptions, setSheetExceptions] = useState<AttendanceException[] | null>(null);
  const selection = query.data?.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const singleException = sheetExceptions?.length === 1 ? sheetExceptions[0] : undefined;
  const clearSelection = () => setSelectedIds([]);

  return (
    <>
      <PagedList
        query={query}
        header={header}
        getKey={(exception) => exception.id}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="green"
            title="No open exceptions"
            message="Absences, missing check-outs and other irregular days will appear here."
          />
        }
        renderRow={(exception) => (
          <ExceptionRow
            exception={exception}
            isSelected={selectedIds.includes(exception.id)}
            isSelectable={listSharedDecisions([...selection, exception]).length > 0}
            onToggle={() => setSelectedIds(xor(selectedIds, [exception.id]))}
            onPress={() => setSheetExceptions([exception])}
          />
        )}
      />
      {selection.length > 0 && (
        <ScreenFooter>
          <Row>
            <Button label="Clear" variant="secondary" isFlexible onPress={clearSelection} />
            <Button
              label={`Decide ${selection.length}`}
              isFlexible
              onPress={() => setSheetExceptions(selection)}
            />
          </Row>
        </ScreenFooter>
      )}
      {sheetExceptions && (
        <DecisionSheet
          exceptions={sheetExceptions}
          alternative={
            singleException && {
              label: 'Open the day to correct it',
              onPress: () =>
                navigation.navigate('AttendanceDay', {
                  userId: singleException.userId,
                  date: singleException.date,
                }),
            }
          }
          onDecided={clearSelection}
          onClose={() => setSheetExceptions(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.sm,
  },
  disabled: { opacity: 0.25 },
});
