import SparkMD5 from 'spark-md5';

import type { FileStore } from '@/services/fileStore';

import type { Faults } from './faults';

const AVAILABLE_BYTES = { normal: 32 * 1024 ** 3, low: 1024 ** 2 };

/** The part of the fake that differs between Node and a browser. */
export interface FileBackend {
  /** The contents of every file, by path. */
  files: Map<string, Uint8Array>;
  getUri(path: string): string;
  readUri(uri: string): Promise<Uint8Array>;
  /** Called after `path` was set in or deleted from `files`. */
  persistFile?(path: string): Promise<void>;
}

export type FakeFileStore = FileStore & Pick<FileBackend, 'files' | 'readUri'>;

export function createFakeFileStore(
  faults: Faults,
  { files, getUri, readUri, persistFile }: FileBackend,
): FakeFileStore {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`ENOENT: no file at path=${path}`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (faults.has('diskFull')) throw new Error('write failed: ENOSPC (No space left on device)');
    if (faults.has('fileWrite')) throw new Error('write failed: EIO (I/O error)');
    files.set(path, bytes);
    await persistFile?.(path);
  }

  async function deleteFile(path: string): Promise<void> {
    files.delete(path);
    await persistFile?.(path);
  }

  function listDescendants(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    files,
    getUri,
    readUri,
    readBytes,
    writeBytes,
    deleteFile,
    getAvailableBytes: () => (faults.has('lowStorage') ? AVAILABLE_BYTES.low : AVAILABLE_BYTES.normal),
    getFileSize: async (path) => files.get(path)?.length ?? null,
    listFiles: async (directoryPath) =>
      listDescendants(directoryPath).filter((path) => path.lastIndexOf('/') === directoryPath.length),
    readBase64: async (path) => btoa(Array.from(await readBytes(path), (byte) => String.fromCharCode(byte)).join('')),
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    readFirstBytes: async (path, byteCount) => (await readBytes(path)).subarray(0, byteCount),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    async getChecksum(path) {
      const bytes = files.get(path);
      return bytes ? { size: bytes.length, md5: SparkMD5.ArrayBuffer.hash(new Uint8Array(bytes).buffer) } : null;
    },
    importFile: async (sourceUri, targetPath) => writeBytes(targetPath, await readUri(sourceUri)),
    async moveFile(sourcePath, targetPath) {
      await writeBytes(targetPath, await readBytes(sourcePath));
      await deleteFile(sourcePath);
    },
    async deleteDirectory(directoryPath) {
      await Promise.all(listDescendants(directoryPath).map(deleteFile));
    },
  };
}
