import { clampChroma, formatHex, oklch, type Oklch } from 'culori';
import { z } from 'zod';

import type { PageOfKind } from '../catalogue/schemas/pages';
import { clampNumber } from '../clampNumber';

export type ColorPage = PageOfKind<'color_editor'>;
export type ColorControl = ColorPage['controls'][number];
type Shape = ColorPage['shapes'][number];
export type Channels = Record<ColorControl['channel'], number>;

/** The value of each control, in the order of the page's controls. */
export type ColorValues = number[];

const TRACK_STOP_COUNT = 13;

function parseChannels(hexColor: string): Channels {
  const { l, c, h = 0 } = oklch(hexColor) as Oklch;
  return { lightness: l, saturation: c, hue: h, area: 1 };
}

/** A colour outside sRGB loses chroma, so that its hue and lightness stay true. */
function formatChannels({ lightness, saturation, hue }: Channels, lightnessOffset = 0): string {
  const l = clampNumber(lightness + lightnessOffset, 0, 1);
  return formatHex(clampChroma({ mode: 'oklch', l, c: Math.max(0, saturation), h: hue }, 'oklch'));
}

/** `fill` is a part id or a hex colour. */
function getInitialChannels(page: ColorPage, fill: string): Channels {
  return parseChannels(page.parts.find((part) => part.id === fill)?.color ?? fill);
}

function getInitialValue(page: ColorPage, { partIds, channel, min }: ColorControl): number {
  const value = getInitialChannels(page, partIds[0])[channel];
  // A hue range may cross 0 or 360 degrees.
  return channel === 'hue' ? min + ((value - min + 360) % 360) : value;
}

export function getChannels(page: ColorPage, values: ColorValues, fill: string): Channels {
  const channels = getInitialChannels(page, fill);
  page.controls.forEach((control, index) => {
    if (control.partIds.includes(fill)) channels[control.channel] += values[index] - getInitialValue(page, control);
  });
  return channels;
}

/** Returns storedState if it has a value in the range of each control, or else the initial values. */
export function parseColorValues(page: ColorPage, storedState: unknown): ColorValues {
  return z
    .array(z.number())
    .length(page.controls.length)
    .refine((values) => page.controls.every(({ min, max }, index) => values[index] >= min && values[index] <= max))
    .catch(page.controls.map((control) => getInitialValue(page, control)))
    .parse(storedState);
}

export function getPartColor(page: ColorPage, values: ColorValues, partId: string): string {
  return formatChannels(getChannels(page, values, partId));
}

function getAreaTransform({ origin, axis }: NonNullable<Shape['areaScaling']>, area: number): string {
  const [scaleX, scaleY] = { x: [area, 1], y: [1, area], both: [Math.sqrt(area), Math.sqrt(area)] }[axis];
  return `translate(${origin.x} ${origin.y}) scale(${scaleX} ${scaleY}) translate(${-origin.x} ${-origin.y})`;
}

/** Returns the SVG `fill` and `transform` attributes of `shape`. */
export function getShapeAttributes(
  page: ColorPage,
  values: ColorValues,
  shape: Shape,
): { fill: string; transform?: string } {
  const channels = getChannels(page, values, shape.fill);
  return {
    fill: formatChannels(channels, shape.lightnessOffset),
    transform: shape.areaScaling && getAreaTransform(shape.areaScaling, channels.area),
  };
}

/** Returns the colours of `channels` with the control's channel at even intervals from `min` to `max`. */
export function getTrackColors(channels: Channels, { channel, min, max }: ColorControl): string[] {
  return Array.from({ length: TRACK_STOP_COUNT }, (_, index) =>
    formatChannels({ ...channels, [channel]: min + ((max - min) * index) / (TRACK_STOP_COUNT - 1) }),
  );
}

/** Returns the parts that are the first part of a control, in the order of the controls. */
export function listControlledParts({ parts, controls }: ColorPage): ColorPage['parts'] {
  return [...new Set(controls.flatMap(({ partIds }) => parts.filter((part) => part.id === partIds[0])))];
}
