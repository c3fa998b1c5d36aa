import { range } from 'es-toolkit/math/range';
import { useEffect, useRef, useState } from 'react';
import type { DownloadedFile, PickedFile } from '../device/FileAccess';
import { MINUTE_MS } from '../utils/duration';
import type { FileRef } from './generated/api';
import type { RequestOptions } from './httpClient';

/** 20 kB/s, a poor mobile connection. */
const MIN_BYTES_PER_MS = 20;
const BASE64_CHUNK_BYTES = 8192;

/** A file on the server, with the generated function of the record that owns it. */
export interface RemoteFile extends FileRef {
  /** Shown to the user, and the file's name when it is shared. */
  title: string;
  requestContent: (options: RequestOptions) => Promise<unknown>;
}

function calculateTimeoutMs(byteCount: number): number {
  return MINUTE_MS + Math.round(byteCount / MIN_BYTES_PER_MS);
}

function encodeBase64(bytes: Uint8Array): string {
  const chunks = range(0, bytes.length, BASE64_CHUNK_BYTES).map((offset) =>
    String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTES)),
  );
  return btoa(chunks.join(''));
}

export async function downloadFile({
  title,
  mime,
  size,
  requestContent,
}: RemoteFile): Promise<DownloadedFile> {
  const content = await requestContent({
    responseType: 'arraybuffer',
    timeout: calculateTimeoutMs(size),
    // An error response is JSON, whatever response type was requested.
    transformResponse: (data: ArrayBuffer, headers): unknown =>
      String(headers['content-type']).includes('json') ? JSON.parse(new TextDecoder().decode(data)) : data,
  });
  const base64 = encodeBase64(new Uint8Array(content as ArrayBuffer));
  return { name: `${title}.${mime.split('/')[1]}`, mime, base64 };
}

/**
 * Sends a picked file through a generated multipart function, such as `uploadFile`. `progress` runs from
 * 0 to 1 and is null between uploads. Unmounting cancels the request.
 */
export function useFileUpload<Result>(
  sendForm: (body: { file: Blob }, options: RequestOptions) => Promise<Result>,
) {
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const sendFile = (file: PickedFile): Promise<Result> => {
    abortController.current = new AbortController();
    setProgress(0);
    return sendForm(
      { file: file.formPart as Blob },
      {
        signal: abortController.current.signal,
        timeout: calculateTimeoutMs(file.size),
        onUploadProgress: (event) =>
          setProgress((current) => (current === null ? null : (event.progress ?? 0))),
      },
    ).finally(() => setProgress(null));
  };
  return { progress, sendFile, cancel: () => abortController.current?.abort() };
}
