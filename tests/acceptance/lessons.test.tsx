import { screen } from '@testing-library/react-native';

import { catalogue } from '../../dev/node/contentLoader';
import { playLesson, playToStep } from '../utils/playLesson';
import { pressButton, relaunchApp, renderApp } from '../utils/renderApp';

const lesson = catalogue.findLesson('general-v1-day-1');
const [firstQuestion, secondQuestion] = lesson.questions;

describe('acceptance 6: a half-done lesson resumes after the app is killed', () => {
  beforeEach(async () => {
    const environment = await renderApp();
    await pressButton('Start');
    await playToStep(lesson, secondQuestion.id);
    await relaunchApp(environment);
    await pressButton(new RegExp(lesson.title.en));
  });

  test('the player shows the saved step', () => {
    expect(screen.getByRole('heading', { name: secondQuestion.prompt.en })).toBeOnTheScreen();
  });

  test('the earlier answer is still selected', async () => {
    await pressButton('Previous step');
    expect(screen.getByLabelText(firstQuestion.options[0].label.en)).toBeChecked();
  });
});

describe('acceptance 7: a lesson completes with an empty reflection', () => {
  beforeEach(async () => {
    await renderApp('/course/general');
    await pressButton('Start');
    await playLesson(lesson);
  });

  test('the day is marked complete', async () => {
    await pressButton('Done for today');
    expect(screen.getByRole('button', { name: `Day 1 · ${lesson.title.en} · Done` })).toBeOnTheScreen();
  });

  test('the completion screen has no score or "wrong" label', () => {
    expect(screen.getByText('Day 1 complete')).toBeOnTheScreen();
    expect(screen.queryByText(/score|wrong|correct|%/i)).toBeNull();
  });
});
