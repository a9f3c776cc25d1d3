import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createCatalogue } from '@/lib/catalogue/catalogue';
import { listLessonPhotos } from '@/lib/progress/lessonPhotos';
import { findLessonRecord } from '@/lib/progress/lessonRecordRepository';

import { createContentLoader } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { performAccessibilityAction } from '../utils/accessibilityActions';
import {
  colorPage,
  compositionPage,
  cropPage,
  findFixtureFile,
  sequencePage,
  typographyPage,
} from '../utils/interactivePages';
import { advanceTimers, pressButton, pressControl, relaunchApp, renderApp } from '../utils/renderApp';

const LESSON_ID = 'general-v1-day-1';
const LESSON_PATH = `/lesson/${LESSON_ID}`;
const loadContent = createContentLoader();

/** Opens day 1 with `page` in place of its first page. */
function openPage(page) {
  function loadFixtureContent(contentPath) {
    const file = findFixtureFile(contentPath) ?? loadContent(contentPath);
    return file.pages ? { ...file, pages: file.pages.with(0, { ...page, id: file.pages[0].id }) } : file;
  }
  const environment = createNodeEnvironment();
  environment.services.catalogue = createCatalogue(Object.assign(loadFixtureContent, { keys: loadContent.keys }));
  return renderApp(LESSON_PATH, environment);
}

describe.each([
  { page: sequencePage, label: 'Light', actionName: 'increment', initialText: 'Dawn', changedText: 'Noon' },
  { page: cropPage, label: 'Frame', actionName: 'moveLeft', initialText: /^50% across/, changedText: /^45% across/ },
  { page: colorPage, label: 'Wall lightness', actionName: 'decrement', initialText: '68%', changedText: '58%' },
  { page: typographyPage, label: 'Title size', actionName: 'increment', initialText: '20%', changedText: '30%' },
  {
    page: compositionPage,
    label: 'bear',
    actionName: 'rotateRight',
    initialText: /turned 0°/,
    changedText: /turned 15°/,
  },
])('$page.kind', ({ page, label, actionName, initialText, changedText }) => {
  test('a screen-reader change survives a relaunch', async () => {
    const environment = await openPage(page);
    await performAccessibilityAction(label, actionName);
    await relaunchApp(environment, LESSON_PATH);
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text: changedText });
  });

  test('Reset restores the initial state', async () => {
    await openPage(page);
    await performAccessibilityAction(label, actionName);
    await pressButton('Reset');
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text: initialText });
  });
});

test('a slider drag saves only its final value', async () => {
  const { services } = await openPage(typographyPage);
  fireEvent(screen.getByLabelText('Title size'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await advanceTimers();
  const runTransaction = jest.spyOn(services.database, 'runTransaction');
  const moves = [100, 150, 200, 250].map((x) => ({ state: State.ACTIVE, x }));
  act(() => fireGestureHandler(getByGestureTestId('Title size'), [...moves, { state: State.END, x: 400 }]));
  await advanceTimers();
  expect(screen.getByLabelText('Title size')).toHaveAccessibilityValue({ text: '100%' });
  expect(runTransaction).toHaveBeenCalledTimes(1);
});

test('choosing a part shows only its colour sliders', async () => {
  await openPage(colorPage);
  await pressControl('radio', 'Rug');
  expect(screen.getAllByRole('adjustable').map((slider) => slider.props['aria-label'])).toEqual([
    'Both hues',
    'Rug size',
  ]);
});

test('a screen reader toggles isolation instead of holding the button', async () => {
  await openPage(colorPage);
  await performAccessibilityAction('Hold to isolate', 'activate');
  expect(screen.getByLabelText(/^A picture in these colours/)).toHaveTextContent('WallRug');
});

test('the starting point of the type shows only while Hold to compare is pressed', async () => {
  await openPage(typographyPage);
  await pressControl('radio', 'Alignment · Centre');
  fireEvent(screen.getByLabelText('Hold to compare'), 'pressIn');
  expect(screen.getByText('Plant sale')).toHaveStyle({ textAlign: 'left' });
  fireEvent(screen.getByLabelText('Hold to compare'), 'pressOut');
  expect(screen.getByText('Plant sale')).toHaveStyle({ textAlign: 'center' });
});

test('See it alone hides the frame', async () => {
  await openPage(cropPage);
  await pressButton('See it alone');
  expect(screen.getByLabelText('The part inside your frame')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Frame')).toBeNull();
});

describe('composition tools', () => {
  test('a sprite is added to the current panel only', async () => {
    await openPage(compositionPage);
    await pressControl('radio', 'Picture 2');
    await pressButton('Add: mouse');
    expect(screen.getByLabelText('mouse')).toBeSelected();
    await pressControl('radio', 'Picture 1');
    expect(screen.queryByLabelText('mouse')).toBeNull();
  });

  test.each([
    ['button', 'Flip', { isFlipped: true }],
    ['radio', 'Red', { color: '#ff0000' }],
  ])('the %s %s changes the selected item', async (role, name, expectedFields) => {
    const { services } = await openPage(compositionPage);
    await performAccessibilityAction('bear', 'activate');
    await pressControl(role, name);
    const { pageStates } = await findLessonRecord(services.database, LESSON_ID);
    expect(Object.values(pageStates).flat(2)).toMatchObject([expectedFields]);
  });

  test('a recoloured item can take its original colour again', async () => {
    await openPage(compositionPage);
    await performAccessibilityAction('bear', 'activate');
    await pressControl('radio', 'Red');
    await pressControl('radio', 'Original colour');
    expect(screen.getByRole('radio', { name: 'Original colour' })).toBeChecked();
  });

  test('Undo brings back a removed item as it was', async () => {
    await openPage(compositionPage);
    await performAccessibilityAction('bear', 'moveRight');
    await pressButton('Remove');
    await pressButton('Undo');
    expect(screen.getByLabelText('bear')).toHaveAccessibilityValue({ text: /^55% across/ });
  });

  test('Undo reverts Reset', async () => {
    await openPage(compositionPage);
    await pressButton('Add: mouse');
    await pressButton('Reset');
    await pressButton('Undo');
    expect(screen.getByLabelText('mouse')).toBeOnTheScreen();
  });
});

describe('Keep', () => {
  /** Presses Keep and reports the layout of the offscreen copy, which it returns. */
  async function pressKeep() {
    await pressButton('Keep as a photo');
    const container = screen.getByTestId('offscreen-pictures', { includeHiddenElements: true });
    act(() => container.props.onLayout());
    await advanceTimers();
    return container;
  }

  test('adds one lesson photo for each panel', async () => {
    const { services } = await openPage(compositionPage);
    await pressKeep();
    await screen.findByText('2 pictures kept with this lesson’s photos');
    expect(await listLessonPhotos(services.database, LESSON_ID)).toHaveLength(2);
  });

  test('shows progress until the picture is kept', async () => {
    await openPage(cropPage);
    await pressKeep();
    expect(screen.getByLabelText('Keep as a photo')).toBeBusy();
  });

  test('captures a picture only after its image is displayed', async () => {
    const { services } = await openPage(cropPage);
    const captureView = jest.spyOn(services.viewCapture, 'captureView');
    const container = await pressKeep();
    expect(captureView).not.toHaveBeenCalled();
    act(() => container.findByType(Image).props.onDisplay());
    expect(await screen.findByText('Kept with this lesson’s photos')).toBeOnTheScreen();
  });

  test('times out if an image never displays', async () => {
    await openPage(cropPage);
    await pressKeep();
    await advanceTimers(10_000);
    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Keep as a photo')).toBeEnabled();
  });
});
