import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { SharedMimeType, ShareSheet } from '../shareSheet';
import { fileStore } from './fileStore';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'image/jpeg': 'public.jpeg',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
};

export const shareSheet: ShareSheet = {
  shareFile(path, mimeType) {
    const { width, height } = Dimensions.get('window');
    return shareAsync(fileStore.getUri(path), {
      mimeType,
      UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType],
      // An iPad presents the sheet as a popover, which needs an anchor.
      anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
    });
  },
};
