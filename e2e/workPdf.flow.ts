import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';

import { buildWorkHtml } from '../src/lib/works/workHtml';
import { launchChromium } from '../tools/browser/launchChromium';

const MIN_IMAGE_HEIGHT = 250;

const CAPTIONS = {
  'a short caption': 'Morning was flat and kind.\nBy evening everything had an <em>edge</em>. 🌸',
  '1000 English characters': 'The shadow of the branch was sharp enough to count the buds. '.repeat(17).slice(0, 1000),
  '1000 Chinese characters': '墙上的枝影很清楚，连花苞都一个个数得出。'.repeat(50),
  '1000 emoji': '🌸'.repeat(1000),
  '500 lines': '光\n'.repeat(500),
};

describe('the PDF of a work, printed by Chromium', () => {
  let browser, base64Image;

  before(async () => {
    browser = await launchChromium();
    base64Image = (await sharp('content/images/general_cover.webp').jpeg().toBuffer()).toString('base64');
  });

  after(() => browser.close());

  async function openWork(imageCount, caption, title) {
    const page = await browser.newPage();
    await page.setContent(
      buildWorkHtml(
        { language: 'en', title, subtitle: 'Version 2 · 9 January 2027', caption },
        Array(imageCount).fill(base64Image),
      ),
    );
    return page;
  }

  for (const imageCount of [1, 9]) {
    test(`has exactly ${imageCount} page(s) for ${imageCount} image(s)`, async () => {
      const page = await openWork(imageCount, CAPTIONS['1000 Chinese characters'], '一天的光 One day of light');
      const pdf = await page.pdf({ format: 'A4' });
      assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g).length, imageCount);
    });
  }

  for (const [description, caption] of Object.entries(CAPTIONS)) {
    test(`leaves room for the image beside a 60-character title and ${description}`, async () => {
      const page = await openWork(1, caption, '光'.repeat(60));
      const { height } = await page.locator('figure').boundingBox();
      assert.ok(height >= MIN_IMAGE_HEIGHT, `height=${height}`);
    });
  }
});
