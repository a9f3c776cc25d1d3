export interface ArchiveEntry {
  path: string;
  /** Uncompressed, in bytes. */
  size: number;
}

export interface TaskControl {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Reads and writes zip files at FileStore paths, without passing their bytes through JavaScript. */
export interface Archiver {
  /** Zips every file of the FileStore outside its cache to archivePath, which must not exist. */
  zipDocuments(archivePath: string, control: TaskControl): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Extracts entryPaths, or every entry if it is omitted. */
  extractEntries(
    archivePath: string,
    directoryPath: string,
    control: TaskControl,
    entryPaths?: string[],
  ): Promise<void>;
}
