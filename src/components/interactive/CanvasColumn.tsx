import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';
import { getMaxCanvasHeight, type ColumnHeights } from '@/lib/interactive/canvasHeight';

import { useTopEdgeFade } from '../ui/useTopEdgeFade';

export interface CanvasProps {
  aspectRatio: number;
  /** Keeps the canvas inside the screen margins, clear of the system's back gesture. */
  isDraggable?: boolean;
  renderCanvas(size: Size): ReactNode;
}

/** marginTop keeps the sticky canvas clear of the top edge fade. */
const PHONE_CANVAS_MARGINS = { marginTop: spacing.md, marginBottom: spacing.gutter };
const TABLET_CANVAS_MARGINS = { marginTop: spacing.lg, marginBottom: spacing.lg };

/** The introduction, the canvas and the controls (`children`). If the column scrolls, the canvas sticks to the top. */
export function CanvasColumn(props: PropsWithChildren<CanvasProps & { introduction: ReactNode }>): ReactNode {
  const { introduction, aspectRatio, isDraggable = false, renderCanvas, children } = props;
  const { colors } = useTheme();
  const { height, mediaWidth, textWidth, isTablet } = useLayout();
  const [heights, setHeights] = useState<ColumnHeights>({ viewport: height, introduction: 0, controls: 0 });
  const { topEdgeFade, onScroll } = useTopEdgeFade();
  const margins = isTablet ? TABLET_CANVAS_MARGINS : PHONE_CANVAS_MARGINS;
  const canvasSize = fitSize(aspectRatio, {
    width: isDraggable || isTablet ? textWidth : mediaWidth,
    height: getMaxCanvasHeight(heights) - margins.marginTop - margins.marginBottom,
  });

  function updateHeight(name: keyof ColumnHeights, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeights((previousHeights) => ({ ...previousHeights, [name]: layout.height }));
  }

  return (
    <View onLayout={(event) => updateHeight('viewport', event)} style={styles.viewport}>
      {topEdgeFade}
      <ScrollView
        onScroll={onScroll}
        alwaysBounceVertical={false}
        stickyHeaderIndices={[1]}
        style={isTablet && styles.centeredScrollView}
      >
        <View
          onLayout={(event) => updateHeight('introduction', event)}
          style={[styles.introduction, { width: textWidth }]}
        >
          {introduction}
        </View>
        {/* ScrollView moves the style of a sticky child to a wrapper, so the alignment needs an inner view. */}
        <View style={{ backgroundColor: colors.background }}>
          <View testID="interactive-canvas" style={[styles.canvas, margins]}>
            {renderCanvas(canvasSize)}
          </View>
        </View>
        <View
          onLayout={(event) => updateHeight('controls', event)}
          style={[styles.controls, { width: textWidth, gap: isTablet ? spacing.md : spacing.xs }]}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center' },
  centeredScrollView: { flexGrow: 0 },
  introduction: { alignSelf: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  canvas: { alignSelf: 'center' },
  controls: { alignSelf: 'center', paddingBottom: spacing.gutter },
});
