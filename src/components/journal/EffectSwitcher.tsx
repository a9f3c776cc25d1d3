import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roundCorners, sizes, spacing } from '@/design/tokens';
import { useEffectThumbnailUris } from '@/hooks/useEffectPreviews';
import { useTheme } from '@/hooks/useTheme';
import { EFFECTS, type Effect } from '@/lib/journal/effects';
import type { StoredPhoto } from '@/lib/media/storedPhoto';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EFFECT_SAMPLES } from './effectSamples';

export interface EffectSwitcherProps {
  effect: Effect;
  /** The photo that the thumbnails show. Without it they show a sample. */
  photo?: StoredPhoto;
  onChange(effect: Effect): void;
}

export function EffectSwitcher({ effect: selectedEffect, photo, onChange }: EffectSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const thumbnailUris = useEffectThumbnailUris(photo);
  return (
    <View role="radiogroup" aria-label={t('camera.effect')} style={styles.row}>
      {EFFECTS.map((effect, index) => {
        const isSelected = effect === selectedEffect;
        return (
          <Touchable
            key={effect}
            role="radio"
            label={t(`camera.${effect}`)}
            aria-checked={isSelected}
            onPress={() => onChange(effect)}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor: isSelected ? colors.text : colors.background }]}>
              <Image
                source={photo ? thumbnailUris?.[index] : EFFECT_SAMPLES[effect]}
                accessibilityLabel=""
                cachePolicy="memory"
                style={[styles.thumbnail, { backgroundColor: colors.control }]}
              />
            </View>
            <Text variant="tab" align="center" color={isSelected ? 'text' : 'textSecondary'}>
              {t(`camera.${effect}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: sizes.maxActionWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  option: { flex: 1, maxWidth: sizes.thumbnail + spacing.sm, gap: spacing.xs },
  ring: { ...roundCorners('lg'), width: '100%', aspectRatio: 1, borderWidth: 1.5, padding: 2.5 },
  thumbnail: { ...roundCorners('md'), flex: 1 },
});
