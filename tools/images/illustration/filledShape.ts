import { clampChroma, formatHex, oklch } from 'culori';

/** Has the fields of a `color_editor` shape, so that one drawing can serve as an image and as an editor canvas. */
export interface FilledShape {
  path: string;
  fill: string;
  lightnessOffset?: number;
  opacity?: number;
}

/** Returns the hex colour nearest to the OKLCH coordinates that sRGB can show. */
export function formatOklch(lightness: number, chroma: number, hue: number): string {
  return formatHex(clampChroma({ mode: 'oklch', l: lightness, c: chroma, h: hue }, 'oklch'));
}

export function shiftLightness(color: string, lightnessOffset: number): string {
  const coordinates = oklch(color);
  if (!coordinates) throw new Error(`color "${color}" is not a CSS colour.`);
  return formatOklch(coordinates.l + lightnessOffset, coordinates.c, coordinates.h ?? 0);
}

export function fillPath(path: string | string[], fill: string, lightnessOffset?: number): FilledShape {
  return { path: [path].flat().join(''), fill, lightnessOffset };
}

export function tintPath(path: string | string[], fill: string, opacity: number): FilledShape {
  return { ...fillPath(path, fill), opacity };
}

export function drawFilledShapes(shapes: FilledShape[]): string {
  return shapes
    .map(({ path, fill, lightnessOffset, opacity = 1 }) => {
      const color = lightnessOffset ? shiftLightness(fill, lightnessOffset) : fill;
      return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
    })
    .join('');
}
