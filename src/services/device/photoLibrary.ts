import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photoLibrary';
import { fileStore } from './fileStore';

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const photoLibrary: PhotoLibrary = {
  async pickImages(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // The document picker that older Android versions fall back to ignores selectionLimit.
    return listUris(result).slice(0, maxCount);
  },
  async getPendingImages() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`Pending pick failed with code=${result.code}: ${result.message}`);
    return result ? listUris(result) : [];
  },
  async requestSavePermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async saveImage(path) {
    await Asset.create(fileStore.getUri(path));
  },
};
