import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from '../Device';
import { ignorePrintCancellation } from './ignorePrintCancellation';

/** A4 in points. The library's default is US Letter. */
const PAGE_SIZE = { width: 595, height: 842 };

export const nativePrinter: Printer = {
  printHtml: (html) => printAsync({ html, ...PAGE_SIZE }).catch(ignorePrintCancellation),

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
