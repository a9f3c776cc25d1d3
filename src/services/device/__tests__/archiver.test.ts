import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { archiver } from '../archiver';

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class FileSystemEntry {
    parentDirectory = { create: jest.fn() };

    constructor(parent, path) {
      this.uri = `${parent.uri}/${encodeURI(path)}`;
    }
  }
  return {
    File: FileSystemEntry,
    Directory: FileSystemEntry,
    Paths: { cache: { uri: 'file:///My%20App/cache' }, document: { uri: 'file:///My%20App/documents' } },
  };
});

const subscription = { remove: jest.fn() };
const control = { signal: new AbortController().signal, onProgress: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  subscribe.mockReturnValue(subscription);
  zip.mockResolvedValue('');
  unzip.mockResolvedValue('');
});

test('zipDocuments zips the documents root with decoded paths', async () => {
  await archiver.zipDocuments('cache/backup.zip', control);
  expect(zip).toHaveBeenCalledWith('/My App/documents/library', '/My App/cache/backup.zip', {
    compressionLevel: 0,
    signal: control.signal,
  });
});

test('listEntries passes a decoded path', async () => {
  await archiver.listEntries('cache/备份.zip');
  expect(listContents).toHaveBeenCalledWith('/My App/cache/备份.zip');
});

test('extractEntries passes the selected entries and the abort signal', async () => {
  await archiver.extractEntries('cache/backup.zip', 'cache/files', control, ['manifest.json']);
  expect(unzip).toHaveBeenCalledWith('/My App/cache/backup.zip', '/My App/cache/files', {
    entries: ['manifest.json'],
    signal: control.signal,
  });
});

test('a progress event is passed to onProgress', async () => {
  const result = archiver.zipDocuments('cache/backup.zip', control);
  const [progressListener] = subscribe.mock.lastCall;
  progressListener({ progress: 0.25 });
  await result;
  expect(control.onProgress).toHaveBeenCalledWith(0.25);
});

test('a failure removes the progress subscription', async () => {
  zip.mockRejectedValue(new Error('ERR_ZIP'));
  await expect(archiver.zipDocuments('cache/backup.zip', control)).rejects.toThrow('ERR_ZIP');
  expect(subscription.remove).toHaveBeenCalled();
});
