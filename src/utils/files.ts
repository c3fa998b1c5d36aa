const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export function isImage({ mime }: { mime: string }): boolean {
  return mime.startsWith('image/');
}

/** "240 KB" or "1.5 MB". */
export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${Math.ceil((byteCount / MEGABYTE) * 10) / 10} MB`;
}

/** "PDF · 240 KB", for an image or a PDF. */
export function describeFile(file: { mime: string; size: number }): string {
  return `${isImage(file) ? 'Photo' : 'PDF'} · ${formatFileSize(file.size)}`;
}
