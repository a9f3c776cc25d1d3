import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('a cancelled pick returns null', async () => {
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('Android accepts any file type and skips the blocking cache copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await documentPicker.pickDocument();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});
