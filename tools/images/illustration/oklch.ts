import { clampChroma, formatHex, oklch } from 'culori';

/** Returns the hex colour nearest to the OKLCH coordinates that sRGB can show. */
export function formatOklch(lightness: number, chroma: number, hue: number): string {
  return formatHex(clampChroma({ mode: 'oklch', l: lightness, c: chroma, h: hue }, 'oklch'));
}

export function shiftLightness(color: string, lightnessOffset: number): string {
  const coordinates = oklch(color);
  if (!coordinates) throw new Error(`color "${color}" is not a CSS colour.`);
  return formatOklch(coordinates.l + lightnessOffset, coordinates.c, coordinates.h ?? 0);
}
