import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../dev/billing.fake';
import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedAnsweredLesson } from '../../dev/seed/lessons';
import { advanceTimers, pressButton, pressControl, renderApp, typeText } from '../utils/renderApp';

const lesson = catalogue.findLesson('general-v1-day-4');
const lessonPath = `/lesson/${lesson.id}`;
let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

function findFirstStep() {
  return screen.findByRole('heading', { name: lesson.pages[0].title.en });
}

describe('opened by a deep link to a locked day', () => {
  beforeEach(() => renderApp(lessonPath, environment));

  test('states the renewal price of the selected plan', async () => {
    await pressControl('radio', /^Monthly/);
    expect(screen.getByText(/^Renews at \$4\.99 a month/)).toBeOnTheScreen();
  });

  test('hides the renewal wording when the course is selected', async () => {
    await pressControl('radio', /^Just this course/);
    expect(screen.queryByText(/^Renews/)).toBeNull();
  });

  test('opens that day after the course is bought', async () => {
    await pressControl('radio', /^Just this course/);
    await pressButton('Buy for $9.99');
    expect(await findFirstStep()).toBeOnTheScreen();
  });

  test.each([
    ['purchaseRefused', /^The store declined/],
    ['purchaseCancelled', /Nothing was charged/],
    ['purchasePending', /waiting for approval/],
  ])('explains %s', async (fault, expectedText) => {
    environment.faults.add(fault);
    await pressButton('Subscribe');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test('says when there is nothing to restore', async () => {
    await pressButton('Restore purchases');
    expect(screen.getByRole('alert')).toHaveTextContent(/no purchases to restore/);
  });

  describe('with a slow store', () => {
    beforeEach(async () => {
      await screen.findByText('$29.99');
      environment.faults.add('storeSlow');
      await pressButton('Subscribe');
    });

    test('disables the store buttons', () => {
      expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
      expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    });

    test('asks for a retry after 20 seconds', async () => {
      await advanceTimers(19_000);
      expect(screen.queryByRole('alert')).toBeNull();
      await advanceTimers(1000);
      expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
    });

    test('honours a success after the timeout', async () => {
      await advanceTimers(SLOW_RESPONSE_MS);
      expect(await findFirstStep()).toBeOnTheScreen();
    });

    test('does not charge again for a retry', async () => {
      await advanceTimers(20_000);
      await pressButton('Subscribe');
      await advanceTimers(SLOW_RESPONSE_MS);
      expect(environment.store.account.transactions).toHaveLength(1);
    });
  });
});

test('a deep link to the work of a locked day opens the paywall', async () => {
  await renderApp('/work/general-v1-day-7', environment);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('Retry loads prices that were unavailable', async () => {
  environment.faults.add('offline');
  await renderApp('/paywall', environment);
  environment.faults.clear();
  await pressButton('Retry');
  expect(screen.getByText('$29.99')).toBeOnTheScreen();
});

test('a member is offered only the course to keep', async () => {
  await environment.services.billing.purchase('membership_monthly');
  await renderApp('/course/general', environment);
  await pressButton('Buy this course to keep');
  expect(await screen.findByRole('radio')).toHaveAccessibleName(/^Just this course/);
});

describe('when the membership expires offline during a reflection', () => {
  beforeEach(async () => {
    const { expiresAt } = await environment.services.billing.purchase('membership_monthly');
    await seedAnsweredLesson(environment.services, 'general', 4, { stepId: 'reflection' });
    environment.faults.add('offline');
    environment.clock.setTime(expiresAt);
    environment.clock.advanceTime(-5000);
    await renderApp(lessonPath, environment);
    await typeText('Your reflection', 'Half a sentence');
    environment.clock.advanceTime(5000);
    await advanceTimers(5000);
  });

  test('the field stays on screen', () => {
    expect(screen.getByLabelText('Your reflection')).toBeOnTheScreen();
  });

  test('the next step is locked without a restart', async () => {
    await pressButton('Continue');
    expect(screen.getByRole('heading', { name: 'This day is locked again' })).toBeOnTheScreen();
  });

  test('the record keeps the text', async () => {
    await pressButton('Continue');
    await pressButton('Open my record');
    expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
  });
});

test('subscribing from a day that locked again returns to its saved step', async () => {
  await seedAnsweredLesson(environment.services, 'general', 4, { stepId: 'exercise' });
  await renderApp(lessonPath, environment);
  await pressButton('Unlock');
  await pressButton('Subscribe');
  expect(await screen.findByRole('heading', { name: lesson.exercise.title.en })).toBeOnTheScreen();
});

test('a restore shows its progress on Restore purchases, not on Subscribe', async () => {
  await renderApp('/paywall', environment);
  environment.faults.add('storeSlow');
  await pressButton('Restore purchases');
  expect(screen.getByRole('button', { busy: true })).toHaveAccessibleName('Restore purchases');
});

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

test('the paywall has no string outside a Text, which a phone reports as an error', async () => {
  await renderApp('/paywall', environment);
  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
});
