import { screen } from '@testing-library/react-native';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../dev/seed/journal';
import { seedAnsweredLesson } from '../../dev/seed/lessons';
import { playLesson } from '../utils/playLesson';
import { pressButton, pressControl, renderApp, typeText } from '../utils/renderApp';

function getPaywallHeading() {
  return screen.getByRole('heading', { name: 'Keep looking' });
}

describe('acceptance 1: the free trial ends after day 3', () => {
  test('day 4 opens the paywall after days 1 to 3 are completed', async () => {
    await renderApp();
    await pressButton(/^Learning to see, /);
    for (const day of [1, 2, 3]) {
      await pressButton(new RegExp(`^Day ${day} · `));
      await playLesson(catalogue.findLesson(`general-v1-day-${day}`));
      await pressButton('Done for today');
    }
    await pressButton(/^Day 4 · /);
    expect(getPaywallHeading()).toBeOnTheScreen();
  });
});

describe('acceptance 2: a paid course is locked and the free tabs are not', () => {
  beforeEach(async () => {
    await renderApp('/course/colour');
    await pressButton(/^Day 1 · /);
  });

  async function openTab(name) {
    await pressButton('Close');
    await pressButton('Back');
    await pressControl('tab', name);
  }

  test('day 1 of the colour course opens the paywall', () => {
    expect(getPaywallHeading()).toBeOnTheScreen();
  });

  test('a case opens', async () => {
    await openTab('Cases');
    await pressButton(/^Today’s case/);
    expect(screen.getByRole('button', { name: 'Show breakdown' })).toBeOnTheScreen();
  });

  test('a journal entry can be saved', async () => {
    await openTab('Camera');
    for (const name of ['Continue', 'Take photo', 'Save to journal']) await pressButton(name);
    await typeText('Note', 'Sun on the stairs');
    await pressButton('Save');
    expect(await screen.findByText('Sun on the stairs')).toBeOnTheScreen();
  });
});

describe('acceptance 3: an expired membership relocks only new lessons', () => {
  let environment;

  beforeEach(async () => {
    environment = createNodeEnvironment();
    await environment.services.billing.purchase('membership_monthly');
    await seedAnsweredLesson(environment.services, 'colour', 1, { status: 'completed', reflection: 'I like ochre.' });
    await seedEntry(environment, { note: 'An ochre door' });
    environment.store.expireSubscriptions();
  });

  test('a past record is readable', async () => {
    await renderApp('/course/colour', environment);
    await pressButton(/^Day 1 · /);
    expect(await screen.findByDisplayValue('I like ochre.')).toBeOnTheScreen();
  });

  test('a past entry is readable', async () => {
    await renderApp('/journal', environment);
    expect(await screen.findByText('An ochre door')).toBeOnTheScreen();
  });

  test('day 5 is locked', async () => {
    await renderApp('/course/colour', environment);
    expect(screen.getByRole('button', { name: /^Day 5 · .* · Locked$/ })).toBeOnTheScreen();
  });
});

describe('acceptance 4: a lifetime purchase is restored after a reinstall', () => {
  test('Restore purchases marks the typography course Owned', async () => {
    const { store } = await renderApp('/course/typography');
    // The account gains the purchase after the launch refresh, so only Restore can find it.
    await store.purchaseProduct('course_typography');
    await pressButton('Unlock');
    await pressButton('Restore purchases');
    await pressButton('Leave lesson');
    expect(screen.getByText('14 days · Owned · Version 1')).toBeOnTheScreen();
  });
});

describe('acceptance 5: subscribing offline', () => {
  let environment;

  beforeEach(async () => {
    environment = createNodeEnvironment();
    environment.faults.add('offline');
    await renderApp('/paywall', environment);
    await pressButton('Subscribe');
  });

  test('explains that a connection is needed', () => {
    expect(screen.getByText('Purchases need a network connection.')).toBeOnTheScreen();
  });

  test('changes no entitlement', async () => {
    expect(await environment.services.billing.getEntitlements()).toEqual([]);
  });
});
