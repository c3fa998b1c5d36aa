import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from '../Device';

/** A4 in points. The library's default is US Letter. */
const PAGE_SIZE = { width: 595, height: 842 };

export const nativePrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_SIZE });
    } catch (error) {
      // iOS rejects with this code when the dialog closes without printing.
      const isCancellation =
        error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancellation) throw error;
    }
  },

  async shareHtmlAsPdf(html, title) {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZE });
    const namedFile = new File(Paths.cache, `${title.replace(/[^\p{L}\p{N}]+/gu, '-').slice(0, 60)}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },
};
