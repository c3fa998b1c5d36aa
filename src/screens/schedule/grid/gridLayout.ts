export const CELL_HEIGHT = 54;

/** Text in the grid scales this far, because rows have a fixed height. Each cell's sheet scales fully. */
export const GRID_FONT_SCALE = 1.15;

const NAME_COLUMN_WIDTH = 66;
const NAME_LINE_HEIGHT = 22;
const MIN_CELL_WIDTH = 40;

export interface GridLayout {
  /** True when each name is above its row, which leaves the whole width to the days. */
  isStacked: boolean;
  nameWidth: number;
  cellWidth: number;
  rowHeight: number;
  viewportHeight: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function buildGridLayout({ width, height }: Size): GridLayout {
  const isStacked = width < NAME_COLUMN_WIDTH + 7 * MIN_CELL_WIDTH;
  const nameWidth = isStacked ? 0 : NAME_COLUMN_WIDTH;
  return {
    isStacked,
    nameWidth,
    cellWidth: (width - nameWidth) / 7,
    rowHeight: CELL_HEIGHT + (isStacked ? NAME_LINE_HEIGHT : 0),
    viewportHeight: height,
  };
}

/** Points are relative to the first row. `origin` is the cell's top left corner; the indexes can be out of range. */
export function locateCell({ nameWidth, cellWidth, rowHeight }: GridLayout, { x, y }: Point) {
  const rowIndex = Math.floor(y / rowHeight);
  const dayIndex = Math.floor((x - nameWidth) / cellWidth);
  const origin: Point = { x: nameWidth + dayIndex * cellWidth, y: (rowIndex + 1) * rowHeight - CELL_HEIGHT };
  return { rowIndex, dayIndex, origin };
}
