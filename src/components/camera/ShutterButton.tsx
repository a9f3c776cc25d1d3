import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from '../ui/Touchable';
import { ACTION_ROW_HEIGHT } from './CameraLayout';

interface ShutterButtonProps {
  isReady: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function ShutterButton({ isReady, isBusy, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={t('camera.shutter')}
      haptic="impact"
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.text }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.text }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: ACTION_ROW_HEIGHT,
    height: ACTION_ROW_HEIGHT,
    borderRadius: radius.full,
    borderWidth: 3,
    padding: spacing.xs,
  },
  disc: { flex: 1, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
