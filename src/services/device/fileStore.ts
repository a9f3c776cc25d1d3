import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import { CACHE_PATH_PREFIX, type FileStore } from '../fileStore';

/** A directory of its own, apart from the database, so that a backup can zip it in place. */
export function getDocumentsRoot(): Directory {
  return new Directory(Paths.document, 'library');
}

function resolvePath(path: string): [root: Directory, relativePath: string] {
  return path.startsWith(CACHE_PATH_PREFIX)
    ? [Paths.cache, path.slice(CACHE_PATH_PREFIX.length)]
    : [getDocumentsRoot(), path];
}

function getFile(path: string): File {
  return new File(...resolvePath(path));
}

export function prepareTargetFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  getAvailableBytes: () => Paths.availableDiskSpace,
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async listFiles(directoryPath) {
    const directory = new Directory(...resolvePath(directoryPath));
    const children = directory.exists ? directory.list() : [];
    return children.filter((child) => child instanceof File).map((file) => `${directoryPath}/${file.name}`);
  },
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  readText: (path) => getFile(path).text(),
  async readFirstBytes(path, byteCount) {
    const handle = getFile(path).open();
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  async getChecksum(path) {
    // File.md5 is synchronous, and would block progress and Cancel.
    const info = await getInfoAsync(getFile(path).uri, { md5: true });
    if (!info.exists) return null;
    if (!info.md5) throw new Error(`getInfoAsync returned no md5 for path=${path}`);
    return { size: info.size, md5: info.md5.toLowerCase() };
  },
  writeText: async (path, text) => prepareTargetFile(path).write(text),
  writeBytes: async (path, bytes) => prepareTargetFile(path).write(bytes),
  importFile: async (sourceUri, targetPath) =>
    new File(sourceUri).copy(prepareTargetFile(targetPath), { overwrite: true }),
  moveFile: async (sourcePath, targetPath) =>
    getFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true }),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryPath) {
    const directory = new Directory(...resolvePath(directoryPath));
    if (directory.exists) directory.delete();
  },
};
