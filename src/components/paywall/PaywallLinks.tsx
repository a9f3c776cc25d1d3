import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PaywallLinks({
  isRestoreDisabled,
  onRestore,
}: {
  isRestoreDisabled: boolean;
  onRestore(): void;
}): ReactNode {
  const { t } = useTranslation();
  const links = [
    { label: t('paywall.restore'), onPress: onRestore, disabled: isRestoreDisabled },
    { label: t('legal.terms'), onPress: () => router.navigate('/terms') },
    { label: t('legal.privacy'), onPress: () => router.navigate('/privacy') },
  ];
  return (
    <View style={styles.row}>
      {links.map((link) => (
        <Touchable key={link.label} style={styles.link} {...link}>
          <Text variant="caption" color="text" maxFontSizeMultiplier={1.3}>
            {link.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.sm },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
