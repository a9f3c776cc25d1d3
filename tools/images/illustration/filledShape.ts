import { shiftLightness } from './oklch';

/** Has the fields of a `color_editor` shape, so that one drawing can serve as an image and as an editor canvas. */
export interface FilledShape {
  path: string;
  fill: string;
  lightnessOffset?: number;
  opacity?: number;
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
