import { create } from 'zustand';

export const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns the function that removes the sheet again. */
export function registerSheet(sheetId: string): () => void {
  useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
