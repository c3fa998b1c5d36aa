import { noop } from 'es-toolkit';
import type { FileAccess, PickedFile } from '../../src/device/FileAccess';
import { fakeDeviceStore } from './fakeDeviceStore';

function requestFile(mimeTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const onResult = (file: PickedFile | null) => {
      fakeDeviceStore.setState({ fileRequest: null });
      resolve(file);
    };
    fakeDeviceStore.setState({ fileRequest: { mimeTypes, onResult } });
  });
}

export const fakeFileAccess: FileAccess = {
  takePhoto: () => requestFile(['image/*']),
  pickPhoto: () => requestFile(['image/*']),
  pickFile: requestFile,
  releaseFile: noop,
  openPdf: async (openedPdf) => fakeDeviceStore.setState({ openedPdf }),
  shareFile: async (sharedFile) => fakeDeviceStore.setState({ sharedFile }),
  shareText: async (sharedFile) => fakeDeviceStore.setState({ sharedFile }),
};
