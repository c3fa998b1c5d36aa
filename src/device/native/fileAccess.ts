import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { MINUTE_MS } from '../../utils/duration';
import { buildDataUri, type DownloadedFile, type FileAccess, type PickedFile } from '../FileAccess';
import { ignorePrintCancellation } from './ignorePrintCancellation';

const TEMPORARY_DIRECTORY_NAME = 'temporary-files';
const MAX_PHOTO_DIMENSION = 2400;
const JPEG_QUALITY = 0.8;

/** On Android, the receiving app can read a shared file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 2 * MINUTE_MS;

/** Each file has a directory of its own, so that equal names cannot collide. */
function createTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(/[^\p{L}\p{N}._]+/gu, '-').slice(-80));
}

async function importFile(sourceUri: string, name: string, mime: string): Promise<PickedFile> {
  const file = createTemporaryFile(name);
  await new File(sourceUri).move(file);
  return { uri: file.uri, name, mime, size: file.size, formPart: { uri: file.uri, name, type: mime } };
}

async function importPhoto(sourceUri: string): Promise<PickedFile> {
  try {
    const context = ImageManipulator.manipulate(sourceUri);
    const { width, height } = await context.renderAsync();
    const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(width, height));
    const image = await context.resize({ width: Math.round(width * scale) }).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await importFile(uri, 'Photo.jpg', 'image/jpeg');
  } finally {
    new File(sourceUri).delete();
  }
}

async function importPickerResult({ assets }: ImagePickerResult): Promise<PickedFile | null> {
  return assets?.[0] ? importPhoto(assets[0].uri) : null;
}

async function shareContent(name: string, mimeType: string, content: string, encoding: 'utf8' | 'base64') {
  const file = createTemporaryFile(name);
  try {
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    setTimeout(() => deleteDirectory(file.parentDirectory), SHARED_FILE_LIFETIME_MS);
  }
}

/** The print dialog previews every page on both platforms. */
async function openPdf(pdf: DownloadedFile): Promise<void> {
  if (Platform.OS === 'ios') return printAsync({ uri: buildDataUri(pdf) }).catch(ignorePrintCancellation);

  // Android would use a data URI as the job name, which exceeds the Binder transaction limit.
  const file = createTemporaryFile(pdf.name);
  file.write(pdf.base64, { encoding: 'base64' });
  await printAsync({ uri: file.uri });
  // `printAsync` resolves immediately, and the dialog reads `file` until it closes.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    deleteDirectory(file.parentDirectory);
  });
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Deletes the files that remain when the app was terminated during an upload or a share. */
export function deleteTemporaryFiles(): void {
  deleteDirectory(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
}

export const nativeFileAccess: FileAccess = {
  takePhoto: async () => importPickerResult(await launchCameraAsync({ mediaTypes: 'images' })),
  pickPhoto: async () => importPickerResult(await launchImageLibraryAsync({ mediaTypes: 'images' })),

  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = assets[0];
    return mimeType.startsWith('image/') ? importPhoto(uri) : importFile(uri, name, mimeType);
  },

  releaseFile: ({ uri }) => deleteDirectory(new File(uri).parentDirectory),
  openPdf,
  shareFile: ({ name, mime, base64 }) => shareContent(name, mime, base64, 'base64'),
  shareText: ({ name, mime, text }) => shareContent(name, mime, text, 'utf8'),
};
