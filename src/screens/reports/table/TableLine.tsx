import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReportColumn } from '../reportDefinitions';

const LABEL_WIDTH = 80;
const DEFAULT_COLUMN_WIDTH = 80;

interface TableLineProps {
  columns: ReportColumn[];
  renderCell: (column: ReportColumn) => ReactNode;
  /** The first cell. */
  children: ReactNode;
}

/** The figures wrap under the first cell where the screen is too narrow for both. */
export function TableLine({ columns, renderCell, children }: TableLineProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>{children}</View>
      <View style={styles.cells}>
        {columns.map((column) => (
          <View
            key={column.key}
            style={[styles.cell, { width: (column.width ?? DEFAULT_COLUMN_WIDTH) * fontScale }]}
          >
            {renderCell(column)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Takes nearly all spare width while it shares a line with the figures.
  label: { flexGrow: 100 },
  cells: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
