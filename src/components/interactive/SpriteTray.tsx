import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fixedColors, roundCorners, sizes, spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/services/ServicesContext';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SpritePicture } from './SpritePicture';
import { ToolRow } from './ToolRow';

interface SpriteTrayProps {
  spriteIds: readonly string[];
  onAdd(spriteId: string): void;
}

const PREVIEW_SIZE = sizes.touchTarget - spacing.sm;

/** The sprites that the learner can add to a panel. */
export function SpriteTray({ spriteIds, onAdd }: SpriteTrayProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  return (
    <ToolRow gap={spacing.sm}>
      <Text aria-hidden variant="caption">
        {t('interactive.add')}
      </Text>
      {spriteIds.map((spriteId) => {
        const sprite = catalogue.getSprite(spriteId);
        return (
          <Touchable
            key={spriteId}
            label={t('interactive.addSprite', { name: sprite.label[language] })}
            onPress={() => onAdd(spriteId)}
            style={styles.tile}
          >
            <SpritePicture sprite={sprite} scale={PREVIEW_SIZE / Math.max(sprite.width, sprite.height)} />
          </Touchable>
        );
      })}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...roundCorners('md'),
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.spriteTile,
  },
});
