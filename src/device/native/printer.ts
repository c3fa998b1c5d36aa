import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../Device';
import { nativeFileAccess } from './fileAccess';
import { ignorePrintCancellation } from './ignorePrintCancellation';

/** A4 in points; the default is US Letter. Without `textZoom`, Android applies the system font scale. */
const PAGE_OPTIONS = { width: 595, height: 842, textZoom: 100 };

export const nativePrinter: Printer = {
  printHtml: (html) => printAsync({ html, ...PAGE_OPTIONS }).catch(ignorePrintCancellation),

  async shareHtmlAsPdf(html, title) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const file = new File(uri);
    const base64 = await file.base64();
    // Code sheets and onboarding records must not stay in the cache.
    file.delete();
    await nativeFileAccess.shareFile({ name: `${title}.pdf`, mime: 'application/pdf', base64 });
  },
};
