import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type ImageOptions, LESSON_IMAGE_SIZE, type RenderContext } from '../imageDefinition';
import { createFontLinks } from './fonts';

const BASE_STYLE = `
  * { box-sizing: border-box; margin: 0; }
  body { position: relative; width: 100vw; height: 100vh; overflow: hidden; text-rendering: geometricPrecision; }
  body > svg { display: block; width: 100%; height: 100%; }`;

/** Returns a PNG of markup, an HTML or SVG fragment that becomes the body of a page of the given size. */
export async function rasterizeMarkup(
  markup: string,
  { size: [width, height] = LESSON_IMAGE_SIZE, transparent }: ImageOptions,
  { language, scale, tempDirectory, getBrowser }: RenderContext,
): Promise<Buffer> {
  const pagePath = path.join(tempDirectory, 'illustration.html');
  const head = `<meta charset="utf-8">${createFontLinks(markup)}<style>${BASE_STYLE}</style>`;
  const languageTag = language === 'zh' ? 'zh-Hans' : 'en-GB';
  await writeFile(pagePath, `<!doctype html><html lang="${languageTag}"><head>${head}</head><body>${markup}</body>`);

  const browser = await getBrowser();
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
  await page.goto(pathToFileURL(pagePath).href, { timeout: 0 });
  await page.evaluate('document.fonts.ready');
  const image = await page.screenshot({ omitBackground: transparent, timeout: 0 });
  await page.close();
  return image;
}
