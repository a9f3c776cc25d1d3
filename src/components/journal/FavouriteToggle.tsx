import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from '../ui/Touchable';
import { HeartIcon } from './HeartIcon';

interface FavouriteToggleProps {
  isFavourite: boolean;
  hasBackground?: boolean;
  onChange(isFavourite: boolean): void;
}

export function FavouriteToggle({ isFavourite, hasBackground = false, onChange }: FavouriteToggleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={t('journal.favourite')}
      aria-checked={isFavourite}
      onPress={() => onChange(!isFavourite)}
      style={[styles.target, hasBackground && { backgroundColor: colors.control }]}
    >
      <HeartIcon size={22} color="text" isFilled={isFavourite} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
