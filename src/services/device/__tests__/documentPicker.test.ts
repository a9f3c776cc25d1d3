import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

afterEach(() => jest.restoreAllMocks());

test('a cancelled pick returns null', async () => {
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('a pick returns its document', async () => {
  const document = { uri: 'content://backup', size: 3 };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [document] });
  expect(await documentPicker.pickDocument()).toEqual(document);
});

test.each([
  ['ios', true],
  ['android', false],
])('%s picks any file type with copyToCacheDirectory=%s', async (platform, copyToCacheDirectory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await documentPicker.pickDocument();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory });
});
