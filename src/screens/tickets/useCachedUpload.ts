import { isCancel } from 'axios';
import { useRef, useState } from 'react';
import type { PickedFile } from '../../device/FileAccess';
import { useFileUpload } from '../../services/files';
import { uploadFile } from '../../services/generated/api';

export type CachedUpload = ReturnType<typeof useCachedUpload>;

/** Uploads each picked file once, so that a retry sends only the files that failed. */
export function useCachedUpload() {
  const { progress, sendFile, cancel } = useFileUpload(uploadFile);
  const [currentFile, setCurrentFile] = useState<PickedFile | null>(null);
  const keysByFile = useRef(new WeakMap<PickedFile, string>());

  const getFileKey = async (file: PickedFile) => {
    setCurrentFile(file);
    const key = keysByFile.current.get(file) ?? (await sendFile(file)).key;
    keysByFile.current.set(file, key);
    return key;
  };

  return {
    /** Resolves with the file's key, or with null when the user cancels. */
    sendFile: (file: PickedFile) =>
      getFileKey(file).catch((error: unknown) => {
        if (isCancel(error)) return null;
        throw error;
      }),
    getProgress: (file: PickedFile) => (file === currentFile ? progress : null),
    cancel,
  };
}
