import assert from 'node:assert/strict';

import sharp from 'sharp';

import { testFlow } from './session';

testFlow('a draft survives a reload and is saved to the journal', { path: '/camera' }, async (app) => {
  await app.pressButton('Continue');
  await app.pressButton('Take photo');
  await app.pressButton('Save to journal');
  await app.page.getByRole('textbox', { name: 'Note' }).fill('窗边的影子');
  await app.waitUntilSettled();

  await app.page.reload();
  await app.pressButton('Save');

  await app.page.getByRole('button', { name: '窗边的影子 · Today' }).waitFor();
});

testFlow('a drag reframes the photo', { path: '/camera' }, async (app) => {
  await app.pressButton('Import');
  await app.pressControl('radio', 'Landscape');
  const frame = app.page.getByRole('img', { name: 'Photo inside the stamp' });
  const photo = frame.locator('xpath=ancestor::div[.//img][1]').locator('img').last();

  await frame.dragTo(frame, { sourcePosition: { x: 100, y: 20 }, targetPosition: { x: 100, y: 220 }, steps: 10 });
  await app.waitUntilSettled();

  const [frameBox, photoBox] = await Promise.all([frame.boundingBox(), photo.boundingBox()]);
  assert.equal(Math.round(photoBox.y), Math.round(frameBox.y));
});

testFlow(
  'the share card grows to hold a note of 1000 characters',
  { path: '/journal', actions: ['leaveJournalDraft'] },
  async (app) => {
    await app.pressButton(/unfinished stamp/);
    await app.page.getByRole('textbox', { name: 'Note' }).fill('The light has edges.'.repeat(50));
    await app.pressButton('Save');
    await app.pressButton(/^The light/);
    await app.pressButton('Share');

    const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Share card')]);

    const { width, height } = await sharp(await download.path()).metadata();
    assert.ok(height > 3 * width, `height=${height} is too small for width=${width}`);
  },
);

testFlow(
  'scrolling loads the last page of the journal',
  { path: '/journal', actions: ['fillLongJournal'] },
  async (app) => {
    const lastEntry = app.page.getByText('Stamp 100', { exact: true });
    await app.page.getByText('Stamp 1', { exact: true }).hover();

    for (let scrollCount = 0; scrollCount < 30 && !(await lastEntry.isVisible()); scrollCount += 1) {
      await app.page.mouse.wheel(0, 3000);
      await app.waitUntilSettled();
    }

    assert.ok(await lastEntry.isVisible());
  },
);
