import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startAppSession } from '../tools/browser/appSession';

let session;

before(async () => {
  session = await startAppSession();
});

after(() => session.closeSession());

/** Defines a test on a fresh install. It also fails on any console error or any request that leaves localhost. */
export function testFlow(name, options, runFlow) {
  test(name, async () => {
    const app = await session.openApp(options);
    await runFlow(app, session);
    assert.deepEqual(app.errors, []);
    assert.deepEqual(app.externalRequests, []);
    await app.page.close();
  });
}
