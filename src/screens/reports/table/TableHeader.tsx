import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ReportSort } from '../../../services/reports';
import { SIZES } from '../../../theme/tokens';
import type { ReportColumn } from '../reportDefinitions';
import { TableLine } from './TableLine';

interface SortProps {
  sort: ReportSort;
  onSort: (sort: ReportSort) => void;
}

function SortButton({
  label,
  sortBy,
  sort,
  onSort,
}: SortProps & Pick<ReportSort, 'sortBy'> & { label: string }) {
  const isSelected = sort.sortBy === sortBy;
  const isDescending = sort.order === 'desc';
  // Figures start with the largest, names and dates with the first.
  const isNextDescending = isSelected ? !isDescending : sortBy !== undefined;
  return (
    <Touchable
      aria-label={
        isSelected ? `${label}, sorted ${isDescending ? 'descending' : 'ascending'}` : `Sort by ${label}`
      }
      onPress={() => onSort({ sortBy, order: isNextDescending ? 'desc' : 'asc' })}
      style={[styles.button, sortBy ? styles.figureButton : styles.nameButton]}
    >
      <Text
        variant={isSelected ? 'detailStrong' : 'detail'}
        color={isSelected ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
      {isSelected && (
        <View style={sortBy && styles.figureArrow}>
          <Icon name={isDescending ? 'caret-down' : 'caret-up'} size={11} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

export function TableHeader({
  label,
  columns,
  ...sortProps
}: SortProps & { label: string; columns: ReportColumn[] }) {
  return (
    <TableLine
      columns={columns}
      renderCell={(column) => <SortButton label={column.label} sortBy={column.key} {...sortProps} />}
    >
      <SortButton label={label} {...sortProps} />
    </TableLine>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  figureButton: { alignItems: 'flex-end' },
  nameButton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
  // Under the label, because a narrow column has no room beside it.
  figureArrow: { position: 'absolute', right: 0, bottom: 2 },
});
