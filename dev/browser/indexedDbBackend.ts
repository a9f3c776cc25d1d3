import { createStore, del, entries, set } from 'idb-keyval';

import { CACHE_PATH_PREFIX } from '@/services/fileStore';

import type { FileBackend } from '../fileStore.fake';

const MISSING_FILE_URI = 'data:,';

export function createObjectUrl(bytes: Uint8Array, mimeType?: string): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
}

/** Documents survive a reload. Cache files do not, as if the system had purged them. */
export async function openIndexedDbBackend(): Promise<FileBackend> {
  const store = createStore('linger-files', 'files');
  const files = new Map(await entries<string, Uint8Array>(store));
  const objectUrls = new WeakMap<Uint8Array, string>();
  return {
    files,
    getUri(path) {
      const bytes = files.get(path);
      if (!bytes) return MISSING_FILE_URI;
      const objectUrl = objectUrls.get(bytes) ?? createObjectUrl(bytes);
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    async persistFile(path) {
      if (path.startsWith(CACHE_PATH_PREFIX)) return;
      await (files.has(path) ? set(path, files.get(path), store) : del(path, store));
    },
  };
}
