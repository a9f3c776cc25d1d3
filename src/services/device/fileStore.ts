import { Directory, File, Paths } from 'expo-file-system';

import { CACHE_PATH_PREFIX, type FileStore } from '../fileStore';

function resolvePath(path: string): [root: Directory, relativePath: string] {
  return path.startsWith(CACHE_PATH_PREFIX)
    ? [Paths.cache, path.slice(CACHE_PATH_PREFIX.length)]
    : [Paths.document, path];
}

function getFile(path: string): File {
  return new File(...resolvePath(path));
}

function prepareTargetFile(path: string): File {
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
