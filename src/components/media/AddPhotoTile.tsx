import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/lib/catalogue/schemas/primitives';

import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface AddPhotoTileProps {
  size: Size;
  isLoading: boolean;
  onPress(): void;
}

export function AddPhotoTile({ size, isLoading, onPress }: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TouchableCard
      label={t('media.addPhotos')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.tile, size]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name="plus" size={24} color="textSecondary" />
      )}
      <Text variant="caption">{t('media.add')}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { ...roundCorners('md'), alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
