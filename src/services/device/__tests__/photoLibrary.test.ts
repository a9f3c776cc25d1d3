import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';

import { photoLibrary } from '../photoLibrary';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }));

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

test('requestSavePermission asks for no read access', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await photoLibrary.requestSavePermission();
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});
