export const CACHE_PATH_PREFIX = 'cache/';

/**
 * Paths are relative to the documents root, or to the cache directory if they start with CACHE_PATH_PREFIX.
 * Every method that writes creates the parent directories and replaces an existing file.
 */
export interface FileStore {
  /** The iOS container path changes on update, so the result must never be stored. */
  getUri(path: string): string;
  /** Only a hint: a write can still fail. */
  getAvailableBytes(): number;
  /** Returns null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Hashes natively, off the JavaScript thread. Returns null if the file does not exist. */
  getChecksum(path: string): Promise<{ size: number; md5: string } | null>;
  /** Returns the paths of the files directly in directoryPath, or none if it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  /** Returns fewer bytes if the file is shorter. */
  readFirstBytes(path: string, byteCount: number): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies a file that another service returned. */
  importFile(sourceUri: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
