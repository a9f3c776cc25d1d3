import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/design/tokens';

/** More rows of controls than this leave too little height for the canvas on a phone. */
export const MAX_CONTROL_ROW_COUNT = 3;

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Controls in two columns, or in one if the text is large. If their count is odd, the first one spans both. */
export function ControlGrid({ controls }: { controls: readonly ReactNode[] }): ReactNode {
  const isTextLarge = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  const isCountOdd = controls.length % 2 === 1;
  return (
    <View style={styles.grid}>
      {controls.map((control, index) => (
        <View key={index} style={isTextLarge || (isCountOdd && index === 0) ? styles.fullWidth : styles.halfWidth}>
          {control}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
