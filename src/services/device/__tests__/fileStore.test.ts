import { Directory, File } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import { fileStore } from '../fileStore';

jest.mock('expo-file-system/legacy', () => ({ getInfoAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = parts.at(-1);
      this.exists = !this.uri.includes('missing');
    }
  }
  class MockFile extends Entry {
    size = 0;
  }
  class MockDirectory extends Entry {
    list = () => [new MockFile(this.uri, 'a.jpg'), new MockDirectory(this.uri, 'nested')];
  }
  MockDirectory.prototype.delete = jest.fn();
  Object.assign(MockFile.prototype, {
    delete: jest.fn(),
    move: jest.fn(),
    open: jest.fn(),
    write: jest.fn(),
    parentDirectory: { create: jest.fn() },
  });
  return {
    File: MockFile,
    Directory: MockDirectory,
    Paths: { document: 'file:///Documents', cache: 'file:///Caches' },
  };
});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['media/a.jpg', 'file:///Documents/library/media/a.jpg'],
  ['cache/temporary/a.jpg', 'file:///Caches/temporary/a.jpg'],
])('%s resolves to %s', (path, expectedUri) => {
  expect(fileStore.getUri(path)).toBe(expectedUri);
});

test('writeBytes creates the parent directories', async () => {
  await fileStore.writeBytes('media/a.jpg', new Uint8Array(1));
  expect(File.prototype.parentDirectory.create).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
});

test('moveFile rejects if the asynchronous move fails', async () => {
  File.prototype.move.mockRejectedValue(new Error('ENOSPC'));
  await expect(fileStore.moveFile('cache/a.jpg', 'media/a.jpg')).rejects.toThrow('ENOSPC');
});

describe.each([
  ['deleteFile', File],
  ['deleteDirectory', Directory],
])('%s', (methodName, EntryClass) => {
  test('deletes an existing path', async () => {
    await fileStore[methodName]('cache/existing');
    expect(EntryClass.prototype.delete.mock.contexts).toMatchObject([{ uri: 'file:///Caches/existing' }]);
  });

  test('ignores a missing path', async () => {
    await fileStore[methodName]('cache/missing');
    expect(EntryClass.prototype.delete).not.toHaveBeenCalled();
  });
});

test('getFileSize returns null for a missing file', async () => {
  expect(await fileStore.getFileSize('media/missing.jpg')).toBeNull();
});

test('listFiles returns relative paths and omits directories', async () => {
  expect(await fileStore.listFiles('media')).toEqual(['media/a.jpg']);
});

test('listFiles returns no path for a missing directory', async () => {
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

test.each([
  [
    { exists: true, size: 3, md5: 'AB12' },
    { size: 3, md5: 'ab12' },
  ],
  [{ exists: false }, null],
])('getChecksum maps %j to %j', async (info, expectedChecksum) => {
  getInfoAsync.mockResolvedValue(info);
  expect(await fileStore.getChecksum('media/a.jpg')).toEqual(expectedChecksum);
});

test('readFirstBytes closes its file handle', async () => {
  const handle = { readBytes: jest.fn(), close: jest.fn() };
  File.prototype.open.mockReturnValue(handle);
  await fileStore.readFirstBytes('cache/backup.zip', 2);
  expect(handle.close).toHaveBeenCalled();
});
