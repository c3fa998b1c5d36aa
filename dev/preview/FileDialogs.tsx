import { useEffect } from 'react';
import { useStore } from 'zustand';
import { buildDataUri, type PickedFile } from '../../src/device/FileAccess';
import { fakeDeviceStore, type FileRequest, type SharedFile } from '../device/fakeDeviceStore';

function convertToPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type,
    size: file.size,
    formPart: file,
  };
}

function openFileChooser({ mimeTypes, onResult }: FileRequest): () => void {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: mimeTypes.join(','), hidden: true });
  input.onchange = () => onResult(input.files?.[0] ? convertToPickedFile(input.files[0]) : null);
  input.oncancel = () => onResult(null);
  document.body.appendChild(input).click();
  return () => input.remove();
}

function downloadFile(file: SharedFile): void {
  const href = 'text' in file ? URL.createObjectURL(new Blob([file.text])) : buildDataUri(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

/** Maps the phone's pickers to the browser's file chooser, and its share sheet to a download. */
export function FileDialogs() {
  const { fileRequest, sharedFile, openedPdf } = useStore(fakeDeviceStore);
  useEffect(() => (fileRequest ? openFileChooser(fileRequest) : undefined), [fileRequest]);
  useEffect(() => {
    if (sharedFile) downloadFile(sharedFile);
  }, [sharedFile]);

  if (!openedPdf) return null;
  return (
    <div className="preview-panel preview-dialog">
      <button onClick={() => fakeDeviceStore.setState({ openedPdf: null })}>Close PDF preview</button>
      <iframe title="PDF preview" src={buildDataUri(openedPdf)} />
    </div>
  );
}
