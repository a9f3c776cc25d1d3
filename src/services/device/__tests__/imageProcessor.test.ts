import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '../imageProcessor';

const mockData = { dispose: jest.fn() };

jest.mock('@shopify/react-native-skia', () => ({
  Skia: { Data: { fromBytes: () => mockData }, Image: { MakeImageFromEncoded: () => null } },
}));
jest.mock('expo-file-system', () => ({ Directory: class {}, File: class {}, Paths: {} }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const release = jest.fn();
const saveAsync = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(File.prototype, {
    exists: true,
    size: 1,
    bytes: jest.fn(),
    copy: jest.fn(),
    delete: jest.fn(),
    parentDirectory: { create: jest.fn() },
  });
  saveAsync.mockResolvedValue({ uri: 'file:///saved', width: 3072, height: 4096 });
  Image.loadAsync.mockResolvedValue({ release });
  ImageManipulator.manipulate.mockReturnValue({ release, renderAsync: async () => ({ release, saveAsync }) });
});

function normalizeImage(uri = 'file:///photo.heic') {
  return imageProcessor.normalizeImage(uri, 'cache/a.jpg', 4096);
}

test('normalizeImage bounds the decoded size', async () => {
  await normalizeImage();
  expect(Image.loadAsync).toHaveBeenCalledWith({ uri: 'file:///photo.heic' }, { maxWidth: 4096, maxHeight: 4096 });
});

test('normalizeImage copies the transcoded JPEG into the file store', async () => {
  await normalizeImage();
  expect(File.prototype.copy).toHaveBeenCalledTimes(1);
});

test('normalizeImage deletes the temporary file of the manipulator', async () => {
  await normalizeImage();
  expect(File.prototype.delete).toHaveBeenCalledTimes(1);
});

test('normalizeImage rejects if the manipulator wrote an empty file', async () => {
  File.prototype.size = 0;
  await expect(normalizeImage()).rejects.toThrow('empty file');
});

test('normalizeImage releases its three native objects after a failure', async () => {
  saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(normalizeImage()).rejects.toThrow('ENOSPC');
  expect(release).toHaveBeenCalledTimes(3);
});

test('normalizeImage leaves no copy in the image disk cache', async () => {
  await normalizeImage();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('normalizeImage passes a PNG to Skia with its alpha channel', async () => {
  await expect(normalizeImage('file:///logo.PNG')).rejects.toThrow('Skia');
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

test('renderImages disposes its Skia objects after a failed decode', async () => {
  await expect(imageProcessor.renderImages('media/a.jpg', [])).rejects.toThrow('MakeImageFromEncoded returned null');
  expect(mockData.dispose).toHaveBeenCalledTimes(1);
});
