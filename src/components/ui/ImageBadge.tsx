import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radius, spacing } from '@/design/tokens';

import { Text } from './Text';

/** A letter or number in the top left corner of an image. */
export function ImageBadge({ text }: { text: string }): ReactNode {
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="overline" allowFontScaling={false} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    width: 22,
    height: 22,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.badgeBackground,
  },
  text: { color: fixedColors.badgeText, letterSpacing: 0 },
});
