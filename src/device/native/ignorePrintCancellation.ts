/** A `catch` handler. iOS rejects with this code when the print dialog closes without printing. */
export function ignorePrintCancellation(error: unknown): void {
  const isCancellation = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
  if (!isCancellation) throw error;
}
