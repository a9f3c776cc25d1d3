import assert from 'node:assert/strict';

import { dragPointer } from '../tools/browser/dragPointer';
import { openLessonPage } from '../tools/browser/openLessonPage';
import { testFlow } from './session';

async function getSettledBox(app, element) {
  await element.waitFor();
  await app.waitUntilSettled();
  return element.boundingBox();
}

testFlow('a resized and moved crop frame survives a reload', {}, async (app) => {
  await openLessonPage(app, 'general-v1-day-1', 'crop_editor');
  const frame = app.page.getByRole('img', { name: 'Frame', exact: true });
  const initialBox = await getSettledBox(app, frame);

  await dragPointer(frame, { x: -80, y: -80 }, { x: 0.9, y: 0.9 });
  await dragPointer(frame, { x: 60, y: 0 });
  const draggedBox = await getSettledBox(app, frame);
  assert.ok(draggedBox.width < initialBox.width - 70);
  assert.ok(draggedBox.x > initialBox.x + 50);

  await app.page.reload();
  assert.deepEqual(await getSettledBox(app, frame), draggedBox);
});

testFlow('a moved and enlarged composition item survives a reload', {}, async (app) => {
  await openLessonPage(app, 'general-v1-day-2', 'composition_editor');
  const cat = app.page.getByRole('button', { name: /\bcat\b/i });
  const initialBox = await getSettledBox(app, cat);

  await dragPointer(cat, { x: 0, y: -120 });
  await app.waitUntilSettled();
  await dragPointer(cat, { x: 30, y: 30 }, { x: 1.1, y: 1.1 });
  const draggedBox = await getSettledBox(app, cat);
  assert.ok(draggedBox.y < initialBox.y - 100);
  assert.ok(draggedBox.width > initialBox.width * 1.5);

  await app.page.reload();
  assert.deepEqual(await getSettledBox(app, cat), draggedBox);
});

testFlow(
  'on a small phone, the canvas stays in view with the last control',
  { device: 'smallPhone', actions: ['becomeMember'] },
  async (app) => {
    await openLessonPage(app, 'typography-v1-day-7', 'typography_editor');
    const headerBox = await getSettledBox(app, app.page.getByRole('button', { name: 'Leave lesson' }));

    await app.page.getByRole('button', { name: 'Keep as a photo' }).scrollIntoViewIfNeeded();
    const canvasBox = await getSettledBox(app, app.page.getByTestId('interactive-canvas'));
    assert.ok(canvasBox.y >= headerBox.y + headerBox.height);
  },
);
