import { Dimensions, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design/tokens';
import type { Size } from '@/lib/catalogue/schemas/primitives';

interface Layout {
  /** The window size less the safe area insets. */
  width: number;
  height: number;
  isTablet: boolean;
  /** A tablet in landscape, where an image and its text sit side by side. */
  isWide: boolean;
  /** The width of a text column, inside the screen margins. */
  textWidth: number;
  /** The width of an image under study, which on a phone extends past the screen margins. */
  mediaWidth: number;
  /** The space for content in the main pane of a SplitLayout, below a header. */
  mainPaneSize: Size;
  /** The width of a grid, inside the screen margins. */
  gridWidth: number;
  columnCount: number;
  /** The width of one grid column, with `spacing.gutter` between columns. */
  columnWidth: number;
}

const TARGET_COLUMN_WIDTH = 250;
/** The shorter side, in points, from which both platforms treat a device as a tablet. */
const MIN_TABLET_SIDE = 600;

/** Unlike Layout.isTablet, it does not change with the window's size. */
export function isTabletDevice(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

export function useLayout(): Layout {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top - insets.bottom;
  const isTablet = width >= sizes.minTabletWidth;
  const gridWidth = Math.min(width - 2 * spacing.lg, sizes.maxGridWidth);
  const columnCount = Math.max(2, Math.round(gridWidth / TARGET_COLUMN_WIDTH));
  return {
    width,
    height,
    isTablet,
    isWide: isTablet && width > height,
    textWidth: Math.min(gridWidth, sizes.maxTextWidth),
    mediaWidth: width - 2 * (isTablet ? spacing.lg : spacing.sm),
    mainPaneSize: { width: width - sizes.sidePaneWidth - spacing.xl, height: height - sizes.headerHeight - spacing.md },
    gridWidth,
    columnCount,
    columnWidth: Math.floor((gridWidth - spacing.gutter * (columnCount - 1)) / columnCount),
  };
}
