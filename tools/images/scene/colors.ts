import { converter, formatHex, interpolate } from 'culori';

import type { Color, Point3 } from './types';

const convertToLinearRgb = converter('lrgb');

export function parseLinearColor(color: Color): Point3 {
  const linearColor = convertToLinearRgb(color);
  if (!linearColor) throw new Error(`"${color}" is not a CSS colour.`);
  return [linearColor.r, linearColor.g, linearColor.b];
}

/** Blends two colours in Oklab. A fraction of 0 gives startColor and 1 gives endColor. */
export function mixColors(startColor: Color, endColor: Color, fraction: number): Color {
  return formatHex(interpolate([startColor, endColor], 'oklab')(fraction));
}

export function darkenColor(color: Color, fraction: number): Color {
  return mixColors(color, '#000000', fraction);
}

/** Returns a function from a fraction in [0, 1] to a colour. A stop without a position is spaced evenly. */
export function createGradient(...stops: (Color | [color: Color, position: number])[]): (fraction: number) => Color {
  const interpolateColor = interpolate(stops, 'oklab');
  return (fraction) => formatHex(interpolateColor(Math.min(1, Math.max(0, fraction))));
}
