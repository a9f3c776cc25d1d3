import { fireEvent, screen } from '@testing-library/react-native';

import { findLessonRecord } from '@/lib/progress/lessonRecordRepository';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedAnsweredLesson } from '../../dev/seed/lessons';
import { chooseOption } from '../utils/playLesson';
import { advanceTimers, pressButton, pressControl, relaunchApp, renderApp, typeText } from '../utils/renderApp';

const lesson = catalogue.findLesson('general-v1-day-1');
const lessonPath = `/lesson/${lesson.id}`;
const [question] = lesson.questions;
let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

async function openLesson(changes, path = lessonPath) {
  await seedAnsweredLesson(environment.services, 'general', 1, changes);
  await renderApp(path, environment);
}

function findPage(kind) {
  return lesson.pages.find((page) => page.kind === kind);
}

function getStoredRecord() {
  return findLessonRecord(environment.services.database, lesson.id);
}

test('a double tap on Continue advances one step', async () => {
  await renderApp(lessonPath, environment);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTimers();
  expect(screen.getByRole('heading', { name: lesson.pages[1].title.en })).toBeOnTheScreen();
});

test('an image opens full screen', async () => {
  await renderApp(lessonPath, environment);
  await pressButton(catalogue.getImage(lesson.pages[0].imageId).description.en);
  expect(screen.getByText('Pinch to look closer')).toBeOnTheScreen();
});

test('a full-screen pair flips from A to B', async () => {
  const { id, images } = findPage('comparison');
  await openLesson({ stepId: id });
  await pressButton(/^A · /);
  await pressControl('radio', /^B · /);
  expect(screen.getByLabelText(catalogue.getImage(images[1].imageId).description.en)).toBeOnTheScreen();
});

test('a linked term opens its definition', async () => {
  const [term] = lesson.terms;
  await openLesson({ stepId: findPage('text').id });
  await pressControl('link', new RegExp(term.name.en, 'i'));
  expect(screen.getByText(term.definition.en)).toBeOnTheScreen();
});

describe('an unanswered question', () => {
  beforeEach(() => openLesson({ stepId: question.id, answers: [] }));

  test('disables Continue', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('shows the note of the option that is chosen', async () => {
    await chooseOption(question, 1);
    expect(screen.getByText(question.options[1].note.en)).toBeOnTheScreen();
  });
});

describe('the reflection', () => {
  beforeEach(() => openLesson({ stepId: 'reflection' }));

  test('can finish the lesson without the remaining steps', async () => {
    await pressButton('Finish');
    expect(await screen.findByText('Day 1 complete')).toBeOnTheScreen();
  });

  test('survives a process kill', async () => {
    await typeText('Your reflection', '侧光 at five');
    await relaunchApp(environment, lessonPath);
    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('侧光 at five');
  });

  test('takes a term from its chip', async () => {
    await typeText('Your reflection', 'I enjoyed');
    await pressButton(lesson.terms[0].name.en);
    expect(await getStoredRecord()).toMatchObject({ reflection: `I enjoyed ${lesson.terms[0].name.en} ` });
  });

  test('reports text over the limit', async () => {
    await typeText('Your reflection', '光'.repeat(2001));
    expect(screen.getByRole('alert')).toHaveTextContent('Too long by 1 character');
  });

  describe('when its save fails', () => {
    beforeEach(async () => {
      environment.faults.add('databaseWrite');
      await typeText('Your reflection', 'Unsaved');
    });

    test('Retry stores the text', async () => {
      environment.faults.clear();
      await pressButton('Retry');
      expect(await getStoredRecord()).toMatchObject({ reflection: 'Unsaved' });
    });

    test('leaving asks first', async () => {
      await pressButton('Leave lesson');
      expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
    });
  });
});

test('a self-check survives a process kill', async () => {
  const { id, courseId, day, exercise } = catalogue
    .listCourses()
    .flatMap(catalogue.listLessons)
    .find((candidate) => candidate.exercise.kind === 'selfcheck');
  const name = exercise.selfCheckItems[0].text.en;
  await environment.services.billing.purchase('membership_yearly');
  await seedAnsweredLesson(environment.services, courseId, day, { stepId: 'exercise' });
  await renderApp(`/lesson/${id}`, environment);
  await pressControl('checkbox', name);
  await relaunchApp(environment, `/lesson/${id}`);
  expect(screen.getByRole('checkbox', { name })).toBeChecked();
});

describe('the record of a completed day', () => {
  beforeEach(async () => {
    await openLesson({ status: 'completed' }, '/course/general');
    await pressButton(/^Day 1 · /);
  });

  test('saves a changed answer', async () => {
    await chooseOption(question, 1);
    expect((await getStoredRecord()).answers.at(-1).optionIds).toContain(question.options[1].id);
  });

  test('Redo opens the first step', async () => {
    await pressButton('Redo');
    expect(await screen.findByRole('heading', { name: lesson.pages[0].title.en })).toBeOnTheScreen();
  });
});
