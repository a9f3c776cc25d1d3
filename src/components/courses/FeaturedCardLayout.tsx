import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

interface FeaturedCardLayoutProps extends PropsWithChildren {
  /** Must fill its parent. */
  image: ReactNode;
  phoneAspectRatio: number;
}

/** The inside of a large card: the image above `children` on a phone, and beside them on a tablet. */
export function FeaturedCardLayout({ image, phoneAspectRatio, children }: FeaturedCardLayoutProps): ReactNode {
  const { isTablet } = useLayout();
  return (
    <View style={isTablet && styles.row}>
      <View style={isTablet ? styles.tabletImage : { aspectRatio: phoneAspectRatio }}>{image}</View>
      <View style={[styles.text, isTablet && styles.tabletText]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tabletImage: { width: '50%', maxWidth: 440, minHeight: 320 },
  text: { padding: spacing.md, gap: spacing.xs },
  tabletText: { flex: 1, justifyContent: 'center', padding: spacing.xl, gap: spacing.sm },
});
