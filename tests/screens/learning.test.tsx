import { screen } from '@testing-library/react-native';

import { saveLessonRecord } from '@/lib/progress/lessonRecordRepository';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry } from '../../dev/seed/journal';
import { seedAnsweredLesson, seedCompletedDays } from '../../dev/seed/lessons';
import { addSampleImages, seedWork } from '../../dev/seed/works';
import { pressButton, pressControl, renderApp, typeText } from '../utils/renderApp';

let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

async function openSection(name) {
  await renderApp('/', environment);
  await pressButton('My learning');
  await pressControl('radio', name);
}

test.each([
  ['Taste', 'What do you tend to like?'],
  ['Words', 'Words for what you see'],
  ['Records', 'Your days will be kept here'],
  ['Works', 'Make something of your own'],
])('%s has an empty state', async (sectionName, expectedTitle) => {
  await openSection(sectionName);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

describe('Taste after choosing hard, hard and soft light', () => {
  const findLightQuestion = (lesson) => lesson.questions.find(({ preferenceAxis }) => preferenceAxis === 'light');
  const findPoleOption = (lesson, pole) => findLightQuestion(lesson).options.find((option) => option.pole === pole);
  const lessons = catalogue.listCourses().flatMap(catalogue.listLessons).filter(findLightQuestion);

  beforeEach(async () => {
    for (const [index, pole] of ['hard', 'hard', 'soft'].entries()) {
      const answer = {
        questionId: findLightQuestion(lessons[index]).id,
        optionIds: [findPoleOption(lessons[index], pole).id],
      };
      await saveLessonRecord(environment.services, lessons[index], { answers: [answer], status: 'completed' });
    }
    await openSection('Taste');
  });

  test('describes the tendency', () => {
    expect(screen.getByText('You keep choosing light with an edge.')).toBeOnTheScreen();
  });

  test('follows a changed answer', async () => {
    await pressControl('radio', 'Records');
    await pressButton(new RegExp(lessons[0].title.en));
    await pressControl('radio', findPoleOption(lessons[0], 'soft').label.en);
    await pressButton('Back');
    await pressControl('radio', 'Taste');
    expect(screen.getByText('You keep choosing light that wraps around things.')).toBeOnTheScreen();
  });

  test('is shared as a card', async () => {
    await pressButton('Share: Light');
    await pressButton('Share this card');
    expect(environment.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });
});

describe('Words after day 3', () => {
  beforeEach(() => seedAnsweredLesson(environment.services, 'general', 3, { status: 'completed' }));

  test('a search shows only the matching term', async () => {
    await openSection('Words');
    await typeText('Search words', '硬光');
    expect(['hard light', 'soft light'].filter((name) => screen.queryByText(name))).toEqual(['hard light']);
  });

  test('a term links to its day', async () => {
    await openSection('Words');
    await pressButton(/^hard light/);
    await pressButton('Open day 3 of Learning to see');
    expect(await screen.findByRole('heading', { name: 'The edge of a shadow' })).toBeOnTheScreen();
  });

  test('a term shows an entry tagged with it in the other language', async () => {
    await seedEntry(environment, { note: 'Noon on the balcony', tags: ['硬光'] });
    await renderApp('/term/hard-light', environment);
    expect(await screen.findByRole('button', { name: /Noon on the balcony/ })).toBeOnTheScreen();
  });

  test('the journal editor suggests a term as a tag', async () => {
    await renderApp(`/entry/${await seedDraft(environment)}/edit`, environment);
    expect(await screen.findByRole('button', { name: /hard light/ })).toBeOnTheScreen();
  });
});

test('the work of a half-done day stays editable after the membership expires', async () => {
  const lesson = catalogue.findLesson('general-v1-day-7');
  await environment.services.billing.purchase('membership_monthly');
  await addSampleImages(environment, lesson, [0]);
  environment.store.expireSubscriptions();
  await openSection('Works');
  await pressButton(new RegExp(`^${lesson.title.en}`));
  await pressButton('Save version');
  expect(screen.getByRole('heading', { name: 'Version 1' })).toBeOnTheScreen();
});

test('a case and its lesson link to each other', async () => {
  await seedCompletedDays(environment.services, 'general', 1);
  await renderApp('/lesson/general-v1-day-1/complete', environment);
  await pressButton(/^See it in a design/);
  expect(screen.getByRole('button', { name: /^Learning to see · Day 1 · / })).toBeOnTheScreen();
});

test('the summary of a finished course has sections for works, images and words', async () => {
  await seedCompletedDays(environment.services, 'general', 21);
  await seedWork(environment);
  await renderApp('/course/general/summary', environment);
  const sectionTitles = ['Works you made', 'Images you chose', 'Words you now have'];
  expect(sectionTitles.filter((name) => screen.queryByRole('heading', { name }))).toEqual(sectionTitles);
});
