import assert from 'node:assert/strict';

import { testFlow } from './session';

/** Longer than the hold that starts a drag. */
const HOLD_DURATION_MS = 800;

testFlow(
  'holding and dragging an image reorders the work',
  { path: '/work/general-v1-day-3', actions: ['createWork'] },
  async ({ page }) => {
    const firstTile = page.getByRole('button', { name: 'Image 1 of 4' });
    const thirdTile = page.getByRole('button', { name: 'Image 3 of 4' });
    const draggedSource = await firstTile.locator('img').getAttribute('src');
    const target = await thirdTile.boundingBox();

    await firstTile.hover();
    await page.mouse.down();
    await page.waitForTimeout(HOLD_DURATION_MS);
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
    await page.mouse.up();

    await page.getByText('Unsaved changes').waitFor();
    assert.equal(await thirdTile.locator('img').getAttribute('src'), draggedSource);
  },
);
