import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface Storage {
  /** Returns the number of bytes written. */
  writeFile(key: string, content: Readable): Promise<number>;
  readFile(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when the file does not exist. */
  deleteFile(key: string): Promise<void>;
}

export function createDirectoryStorage(directory: string): Storage {
  const getPath = (key: string) => path.join(directory, key.slice(0, 2), key);
  return {
    async writeFile(key, content) {
      await mkdir(path.dirname(getPath(key)), { recursive: true, mode: 0o700 });
      const output = createWriteStream(getPath(key), { mode: 0o600, flush: true });
      await pipeline(content, output);
      return output.bytesWritten;
    },
    readFile: async (key, range) => (await open(getPath(key))).createReadStream(range),
    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}
