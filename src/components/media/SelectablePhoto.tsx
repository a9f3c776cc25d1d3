import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundCorners } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import type { StoredPhoto } from '@/lib/media/storedPhoto';

import { ImageBadge } from '../ui/ImageBadge';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { StoredImage } from './StoredImage';

interface SelectablePhotoProps extends Pick<TouchableProps, 'label' | 'disabled' | 'onPress'> {
  photo: StoredPhoto;
  /** The photo's position in the selection, from 1, or null if it is not selected. */
  selectionNumber: number | null;
}

export function SelectablePhoto({ photo, selectionNumber, ...props }: SelectablePhotoProps): ReactNode {
  const { colors } = useTheme();
  const isSelected = selectionNumber !== null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[styles.ring, { borderColor: isSelected ? colors.text : colors.background }]}
      {...props}
    >
      <View style={styles.picture}>
        <StoredImage path={photo.thumbnailPath} />
        {isSelected && <ImageBadge text={String(selectionNumber)} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { ...roundCorners('lg'), borderWidth: 2, padding: 2, margin: 1 },
  picture: { ...roundCorners('md'), aspectRatio: 1, overflow: 'hidden' },
});
