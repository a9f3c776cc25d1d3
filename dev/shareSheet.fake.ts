import type { FileStore } from '@/services/fileStore';
import type { ShareSheet } from '@/services/shareSheet';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(fileStore: FileStore, onShare?: (file: SharedFile) => void): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      const file = {
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        bytes: await fileStore.readBytes(path),
      };
      sharedFiles.push(file);
      onShare?.(file);
    },
  };
}
