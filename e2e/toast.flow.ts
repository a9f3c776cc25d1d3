import assert from 'node:assert/strict';

import { testFlow } from './session';

/** Runs in the page. Returns the names of the buttons under the toast, or null while there is no toast. */
function listCoveredButtons() {
  const toast = document.querySelector('[role=alert]')?.parentElement.getBoundingClientRect();
  if (!toast) return null;
  return [...document.querySelectorAll('button')]
    .filter((button) => {
      const { top, bottom, left, right } = button.getBoundingClientRect();
      return top < toast.bottom && bottom > toast.top && left < toast.right && right > toast.left;
    })
    .map((button) => button.ariaLabel);
}

for (const [path, buttonName] of [
  ['/work/general-v1-day-3', 'Save version'],
  ['/paywall', 'Restore purchases'],
]) {
  testFlow(`the toast after ${buttonName} covers no button`, { path }, async (app) => {
    const [coveredButtons] = await Promise.all([
      app.page.waitForFunction(listCoveredButtons),
      app.pressButton(buttonName),
    ]);
    assert.deepEqual(await coveredButtons.jsonValue(), []);
  });
}
