import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

function PaywallLink({ isLoading = false, ...props }: TouchableProps & { isLoading?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isLoading} style={styles.link} {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.3}>
        {props.label}
      </Text>
    </Touchable>
  );
}

interface PaywallLinksProps {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore(): void;
}

export function PaywallLinks({ isRestoring, isRestoreDisabled, onRestore }: PaywallLinksProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <PaywallLink
        label={t('paywall.restore')}
        isLoading={isRestoring}
        disabled={isRestoreDisabled}
        onPress={onRestore}
      />
      <PaywallLink label={t('legal.terms')} onPress={() => router.navigate('/terms')} />
      <PaywallLink label={t('legal.privacy')} onPress={() => router.navigate('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.sm },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
