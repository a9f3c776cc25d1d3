import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { STAMP_ASPECT_RATIOS, type StampFormat } from '@/lib/journal/stampFormat';
import { fitStampWidth } from '@/lib/media/stampGeometry';

import { FormatSelector } from '../journal/FormatSelector';
import { Text } from '../ui/Text';

interface CameraLayoutProps extends PropsWithChildren {
  format: StampFormat;
  hint?: string;
  effectSwitcher: ReactNode;
  onChangeFormat(format: StampFormat): void;
  renderStamp(width: number): ReactNode;
}

export const ACTION_ROW_HEIGHT = 76;

/** The viewfinder and the review share it, so that the stamp stays in position at capture. `children` are the actions. */
export function CameraLayout({
  format,
  hint,
  effectSwitcher,
  onChangeFormat,
  renderStamp,
  children,
}: CameraLayoutProps): ReactNode {
  const { isWide, textWidth, height } = useLayout();
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const stampWidth = fitStampWidth(STAMP_ASPECT_RATIOS[format], stageSize ?? { width: textWidth, height });
  const formatSelector = <FormatSelector format={format} onChange={onChangeFormat} />;
  return (
    <View style={[styles.container, isWide && styles.wideContainer]}>
      {!isWide && formatSelector}
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setStageSize(layout)}
        style={[styles.stage, !stageSize && styles.unmeasured]}
      >
        <View style={styles.stamp}>{renderStamp(stampWidth)}</View>
      </View>
      <View style={[styles.controls, isWide && styles.wideControls]}>
        {isWide && formatSelector}
        {/* A no-break space keeps the line's height, so that a hint does not resize the frame. */}
        <Text variant="caption" align="center" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {hint ?? '\u00A0'}
        </Text>
        {effectSwitcher}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  wideContainer: { flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.lg, paddingBottom: spacing.lg },
  stage: { flex: 1 },
  unmeasured: { opacity: 0 },
  stamp: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  controls: { width: '100%', maxWidth: sizes.maxActionWidth, alignSelf: 'center', gap: spacing.sm },
  wideControls: { gap: spacing.lg },
  actions: {
    minHeight: ACTION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.sm,
  },
});
