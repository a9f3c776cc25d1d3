export type SharedMimeType = 'image/jpeg' | 'application/pdf' | 'application/zip';

export interface ShareSheet {
  /** Shares the file under its own name. A cancel resolves like a success. */
  shareFile(path: string, mimeType: SharedMimeType): Promise<void>;
}
