import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { deleteTemporaryFiles, nativeFileAccess } from './fileAccess';

const mockContentByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FakeEntry {
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get parentDirectory() {
      return new FakeEntry(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    get size() {
      return mockContentByUri.get(this.uri).length;
    }
    create() {}
    write(content, { encoding }) {
      mockContentByUri.set(this.uri, Buffer.from(content, encoding).toString());
    }
    async move(destination) {
      mockContentByUri.set(destination.uri, mockContentByUri.get(this.uri)).delete(this.uri);
    }
    delete() {
      for (const uri of mockContentByUri.keys()) if (uri.startsWith(this.uri)) mockContentByUri.delete(uri);
    }
  }
  return { File: FakeEntry, Directory: FakeEntry, Paths: { cache: 'cache' } };
});

const PDF = { name: 'Work/permit.pdf', mime: 'application/pdf', base64: btoa('%PDF') };

function mockPickedAsset(picker, asset = {}) {
  mockContentByUri.set('cache/picked', 'original');
  picker.mockResolvedValue({ canceled: false, assets: [{ uri: 'cache/picked', ...asset }] });
}

function mockImageContext(width, height) {
  const saveAsync = async ({ format }) => {
    mockContentByUri.set('cache/resized', format);
    return { uri: 'cache/resized' };
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => ({ width, height, saveAsync }) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  mockContentByUri.clear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it.each([
  [4000, 3000, 2400],
  [3000, 4000, 1800],
  [800, 600, 800],
])('resizes a %i x %i photo to width %i', async (width, height, expectedWidth) => {
  mockPickedAsset(launchCameraAsync);
  const context = mockImageContext(width, height);
  await nativeFileAccess.takePhoto();
  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('converts a picked HEIC file to JPEG and deletes the original copy', async () => {
  mockPickedAsset(getDocumentAsync, { name: 'scan.heic', mimeType: 'image/heic' });
  mockImageContext(800, 600);
  const file = await nativeFileAccess.pickFile(['image/*']);
  expect(file.formPart).toEqual({ uri: file.uri, name: 'Photo.jpg', type: 'image/jpeg' });
  expect([...mockContentByUri]).toEqual([[file.uri, 'jpeg']]);
});

it.each([
  ['takePhoto', launchCameraAsync],
  ['pickPhoto', launchImageLibraryAsync],
  ['pickFile', getDocumentAsync],
])('%s resolves with null when cancelled', async (method, picker) => {
  picker.mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeFileAccess[method]([])).toBeNull();
});

it.each([
  ['releaseFile', (file) => nativeFileAccess.releaseFile(file)],
  ['deleteTemporaryFiles', () => deleteTemporaryFiles()],
])('%s deletes the copy of a picked file', async (_name, deleteCopy) => {
  mockPickedAsset(getDocumentAsync, { name: 'scan.pdf', mimeType: 'application/pdf' });
  deleteCopy(await nativeFileAccess.pickFile(['application/pdf']));
  expect(mockContentByUri.size).toBe(0);
});

it('opens a PDF from memory on iOS, and ignores the cancellation error', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  printAsync.mockRejectedValue(Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await nativeFileAccess.openPdf(PDF);
  expect(printAsync).toHaveBeenCalledWith({ uri: `data:application/pdf;base64,${PDF.base64}` });
});

describe('a PDF on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    printAsync.mockResolvedValue();
    await nativeFileAccess.openPdf(PDF);
  });

  it('opens from a file', () => {
    const [{ uri }] = printAsync.mock.lastCall;
    expect(mockContentByUri.get(uri)).toBe('%PDF');
  });

  it('is deleted when the app becomes active again', () => {
    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener('active');
    expect(mockContentByUri.size).toBe(0);
  });
});

it('shares decoded content under a name without path separators', async () => {
  await nativeFileAccess.shareFile(PDF);
  const [uri] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), mockContentByUri.get(uri)]).toEqual(['Work-permit.pdf', '%PDF']);
});

it('deletes a shared file after a delay', async () => {
  await nativeFileAccess.shareText({ name: 'people.csv', mime: 'text/csv', text: 'Zoë' });
  expect([...mockContentByUri.values()]).toEqual(['Zoë']);
  jest.runAllTimers();
  expect(mockContentByUri.size).toBe(0);
});
