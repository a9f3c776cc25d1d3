import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

/** On a tablet in landscape, shows mainPane with `children` in a side pane. Otherwise it shows only `children`. */
export function SplitLayout({ mainPane, children }: PropsWithChildren<{ mainPane: ReactNode }>): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={styles.row}>
      {isWide && <View style={styles.mainPane}>{mainPane}</View>}
      <View style={isWide ? styles.sidePane : styles.onlyPane}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingLeft: spacing.lg },
  sidePane: { width: sizes.sidePaneWidth },
  onlyPane: { flex: 1 },
});
