import type { DocumentPicker } from '@/services/documentPicker';

import type { FakeFileStore } from './fileStore.fake';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Makes the next pick return this file. Without one, a pick is cancelled. */
  queueDocument(bytes: Uint8Array, fileName?: string): void;
}

export function createFakeDocumentPicker(fileStore: FakeFileStore): FakeDocumentPicker {
  const queuedPaths: string[] = [];
  return {
    queueDocument(bytes, fileName = 'backup.zip') {
      const path = `cache/picker/${fileName}`;
      fileStore.files.set(path, bytes);
      queuedPaths.push(path);
    },
    async pickDocument() {
      const path = queuedPaths.shift();
      return path === undefined ? null : { uri: fileStore.getUri(path), size: fileStore.files.get(path)?.length };
    },
  };
}
