export interface PickedFile {
  /** Local, and displayable when the file is an image. */
  uri: string;
  name: string;
  mime: string;
  size: number;
  /** The value for `FormData.append`. React Native streams a descriptor's file from disk. */
  formPart: Blob | { uri: string; name: string; type: string };
}

/** Held in memory, so that it never reaches a disk cache. */
export interface DownloadedFile {
  name: string;
  mime: string;
  base64: string;
}

/** Each picker resolves with null when cancelled, and converts a photo to a resized JPEG without metadata. */
export interface FileAccess {
  /** Requires the camera permission. */
  takePhoto(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Deletes the app's temporary copy of `file`. */
  releaseFile(file: PickedFile): void;
  openPdf(file: DownloadedFile): Promise<void>;
  shareFile(file: DownloadedFile): Promise<void>;
  shareText(file: { name: string; mime: string; text: string }): Promise<void>;
}

export function buildDataUri({ mime, base64 }: DownloadedFile): string {
  return `data:${mime};base64,${base64}`;
}
