import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { photoLibrary } from '../photoLibrary';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

test('pickImages returns no URI on cancel', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoLibrary.pickImages(1)).toEqual([]);
});

test('pickImages enforces maxCount if the picker does not', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });
  expect(await photoLibrary.pickImages(2)).toEqual(['a', 'b']);
});

test.each([
  [null, []],
  [{ canceled: false, assets: [{ uri: 'a' }] }, ['a']],
])('getPendingImages maps %j to %j', async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await photoLibrary.getPendingImages()).toEqual(expectedUris);
});

test('getPendingImages rejects if the interrupted pick failed', async () => {
  getPendingResultAsync.mockResolvedValue({ code: 'ERR_PICK', message: 'Cannot read the file' });
  await expect(photoLibrary.getPendingImages()).rejects.toThrow('code=ERR_PICK');
});

test('saveImage passes a file URI', async () => {
  await photoLibrary.saveImage('media/a.jpg');
  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/media\/a\.jpg$/));
});

test('requestSavePermission asks for no read access', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await photoLibrary.requestSavePermission();
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});
