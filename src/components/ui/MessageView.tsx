import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/design/tokens';

import { useSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MessageViewProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** An empty, error or locked state, centred in the available space. `children` are its actions. */
export function MessageView({ title, message, icon, illustration, children }: MessageViewProps): ReactNode {
  const surfaceStyle = useSurfaceStyle();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[surfaceStyle, styles.iconCircle]}>
          <Icon name={icon} size={26} color="textSecondary" />
        </View>
      )}
      <View style={styles.column}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  iconCircle: { width: 64, height: 64, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: sizes.maxActionWidth, gap: spacing.sm },
});
