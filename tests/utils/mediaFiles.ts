import sharp from 'sharp';

import { listStoredPaths } from './learnerData';

/** Asserts that the media directory holds every referenced file and no other. */
export async function expectFilesToMatchReferences({ services, fileStore }) {
  expect((await fileStore.listFiles('media')).sort()).toEqual(await listStoredPaths(services.database));
}

/** Returns the ImageSource of a picked file that holds `bytes`. */
export function createFileSource({ fileStore }, bytes) {
  fileStore.files.set('cache/picked', new Uint8Array(bytes));
  return { kind: 'file', uri: fileStore.getUri('cache/picked') };
}

/** Returns [red, green, blue] at (x, y), in fractions of the image, using a decoder other than Skia. */
export async function decodePixel(bytes, x = 0.5, y = 0.5) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}

export function readPixel({ fileStore }, path, x, y) {
  return decodePixel(fileStore.files.get(path), x, y);
}

/** Returns a sharp image of equal cells. colorRows holds one array of CSS colours per row. */
export function createColorGrid(width, height, colorRows) {
  const cells = colorRows.flatMap((colors, y) =>
    colors.map((color, x) => `<rect x="${x}" y="${y}" width="1" height="1" fill="${color}"/>`),
  );
  const viewBox = `0 0 ${colorRows[0].length} ${colorRows.length}`;
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="none">${cells.join('')}</svg>`,
    ),
  );
}

/** Matches a colour within JPEG's error of 5 per channel. */
export function matchColor(...channels) {
  return channels.map((channel) => expect.closeTo(channel, -1));
}
