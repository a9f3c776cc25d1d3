import { catalogue } from '../dev/node/contentLoader';
import { playLesson } from '../tools/browser/playLesson';
import { testFlow } from './session';

testFlow('day 1 resumes after a reload and can be finished', {}, async (app) => {
  const lesson = catalogue.findLesson('general-v1-day-1');
  const secondQuestionIndex = lesson.pages.length + 1;
  await app.pressButton('Start');
  await playLesson(app, lesson, { endIndex: secondQuestionIndex });

  await app.page.reload();
  await app.page.getByRole('heading', { name: lesson.questions[1].prompt.en }).waitFor();

  await playLesson(app, lesson, { startIndex: secondQuestionIndex });
  await app.page.getByText('Day 1 complete').waitFor();
});
