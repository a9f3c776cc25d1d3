import { differenceHueChroma, oklch } from 'culori';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { CONTENT_DIRECTORY } from '../../dev/node/contentLoader';
import { lessonFiles } from './contentFiles';

const SAMPLE_SPACING = 20;
/** The largest Oklab difference that rounding two colours to 8-bit sRGB can cause. */
const ROUNDING_TOLERANCE = 0.005;

function getImagePath(imageId) {
  return path.join(CONTENT_DIRECTORY, 'images', `${imageId}.webp`);
}

function getPlateIds(day) {
  const lesson = new Map(lessonFiles).get(`colour/v1/day-${day}`);
  return lesson.pages.find((page) => page.kind === 'comparison').images.map((image) => image.imageId);
}

async function loadImage(imageId) {
  const { data, info } = await sharp(getImagePath(imageId)).raw().toBuffer({ resolveWithObject: true });
  function getColor([x, y]) {
    const offset = (y * info.width + x) * info.channels;
    return `#${data.toString('hex', offset, offset + 3)}`;
  }
  return { width: info.width, height: info.height, getColor };
}

/** Returns false for an antialiased edge pixel, whose colour is a blend of two patches. */
function isInsidePatch(image, [x, y]) {
  const neighbors = [-2, 2].flatMap((offsetX) => [-2, 2].map((offsetY) => [x + offsetX, y + offsetY]));
  return neighbors.every((neighbor) => image.getColor(neighbor) === image.getColor([x, y]));
}

/** Returns [colour in plate A, colour in plate B] for each grid point that is inside a patch of both plates. */
async function sampleColorPairs(day) {
  const plates = await Promise.all(getPlateIds(day).map(loadImage));
  const points = [];
  for (let y = SAMPLE_SPACING; y < plates[0].height; y += SAMPLE_SPACING) {
    for (let x = SAMPLE_SPACING; x < plates[0].width; x += SAMPLE_SPACING) points.push([x, y]);
  }
  return points
    .filter((point) => plates.every((plate) => isInsidePatch(plate, point)))
    .map((point) => plates.map((plate) => plate.getColor(point)));
}

function findChangedDimensions(colorPair) {
  const [first, second] = colorPair.map((color) => oklch(color));
  const differences = {
    lightness: first.l - second.l,
    chroma: first.c - second.c,
    hue: differenceHueChroma(first, second),
  };
  return Object.keys(differences).filter((dimension) => Math.abs(differences[dimension]) > ROUNDING_TOLERANCE);
}

describe.each([
  ['01', 'hue'],
  ['02', 'lightness'],
  ['03', 'chroma'],
  ['04', 'hue'],
  ['05', 'chroma'],
  ['06', 'lightness'],
  ['07', 'lightness'],
  ['08', 'lightness'],
  ['09', 'hue'],
  ['10', 'hue'],
  ['12', 'chroma'],
  ['13', 'hue'],
  ['14', 'hue'],
])('the plate pair of day %s', (day, dimension) => {
  test(`differs only in ${dimension}`, async () => {
    const colorPairs = await sampleColorPairs(day);
    expect(new Set(colorPairs.flatMap(findChangedDimensions))).toEqual(new Set([dimension]));
  });

  test('is encoded as lossless WebP', () => {
    const chunkTypes = getPlateIds(day).map((id) => readFileSync(getImagePath(id)).toString('ascii', 12, 16));
    expect(chunkTypes).toEqual(['VP8L', 'VP8L']);
  });
});

test('the plates of day 11, which differ in area, have the same colours', async () => {
  const colorPairs = await sampleColorPairs('11');
  expect(new Set(colorPairs.map(([first]) => first))).toEqual(new Set(colorPairs.map(([, second]) => second)));
});

test.each([
  ['the brown squares', ['colour_06_squares', 540, 338], ['colour_06_squares', 540, 1012]],
  ['the strip and its upper square', ['colour_06_bridge', 540, 675], ['colour_06_bridge', 470, 338]],
  ['the strip and its lower square', ['colour_06_bridge', 540, 675], ['colour_06_bridge', 470, 1012]],
  ['the grey squares', ['colour_06_plate_pale', 540, 675], ['colour_06_plate_dark', 540, 675]],
  ['the scarves', ['colour_06_scarves', 258, 440], ['colour_06_scarves', 756, 440]],
  ['the middle arches', ['colour_08_plate_close', 260, 1000], ['colour_08_plate_wide', 260, 1000]],
  ['the middle waves', ['colour_09_plate_single', 540, 640], ['colour_09_plate_spread', 540, 640]],
  ['the orange dots', ['colour_10_plate_neighbour', 405, 135], ['colour_10_plate_opposite', 405, 135]],
  ['the moss-green hills', ['colour_14_plate_orange', 200, 1100], ['colour_14_plate_blue', 200, 1100]],
])('%s have equal pixels', async (_name, [firstId, ...firstPoint], [secondId, ...secondPoint]) => {
  const [first, second] = await Promise.all([loadImage(firstId), loadImage(secondId)]);
  expect(first.getColor(firstPoint)).toBe(second.getColor(secondPoint));
});
