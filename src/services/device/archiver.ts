import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver, TaskControl } from '../archiver';
import { fileStore, getDocumentsRoot, prepareTargetFile } from './fileStore';

/** The library strips "file://" from a URI but does not percent-decode it. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri)
    .replace(/^file:\/\//, '')
    .replace(/\/$/, '');
}

function getNativePath(path: string): string {
  return convertUriToPath(fileStore.getUri(path));
}

/** The library reports 100% on failure too, so only the promise decides the outcome. */
async function trackProgress(operation: Promise<unknown>, { onProgress }: TaskControl): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  await operation.finally(() => subscription.remove());
}

export const archiver: Archiver = {
  listEntries: (archivePath) => listContents(getNativePath(archivePath)),

  zipDocuments(archivePath, control) {
    const targetPath = convertUriToPath(prepareTargetFile(archivePath).uri);
    // Nearly all of the bytes are JPEG data, which does not compress.
    const options = { compressionLevel: NO_COMPRESSION, signal: control.signal };
    return trackProgress(zip(convertUriToPath(getDocumentsRoot().uri), targetPath, options), control);
  },

  extractEntries(archivePath, directoryPath, control, entryPaths) {
    const options = { entries: entryPaths, signal: control.signal };
    return trackProgress(unzip(getNativePath(archivePath), getNativePath(directoryPath), options), control);
  },
};
