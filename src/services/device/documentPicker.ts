import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../documentPicker';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // A MIME filter hides renamed zips. On Android, the picker's own cache copy blocks the UI thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
    return assets?.[0] ?? null;
  },
};
