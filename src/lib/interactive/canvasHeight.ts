export interface ColumnHeights {
  /** The visible height of the scroll view. */
  viewport: number;
  introduction: number;
  controls: number;
}

const MIN_FITTED_HEIGHT = 230;
const STICKY_FRACTION = 0.55;

/**
 * Returns the height that the introduction and the controls leave for the canvas. If that is below MIN_FITTED_HEIGHT,
 * the column scrolls instead: the canvas takes STICKY_FRACTION of the viewport, and the controls scroll in the rest.
 */
export function getMaxCanvasHeight({ viewport, introduction, controls }: ColumnHeights): number {
  const fittedHeight = viewport - introduction - controls;
  return Math.floor(fittedHeight >= MIN_FITTED_HEIGHT ? fittedHeight : viewport * STICKY_FRACTION);
}
