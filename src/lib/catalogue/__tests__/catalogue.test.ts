import { catalogue, createContentLoader } from '../../../../dev/node/contentLoader';
import { createCatalogue } from '../catalogue';
import { searchCourses } from '../searchCourses';
import { parseTermLinks } from '../termLinks';

test.each(['color', 'COLOUR', 'ｃｏｌｏｕｒ', '色彩'])('"%s" finds the colour course', (query) => {
  expect(searchCourses(catalogue.listCourses(), query)).toContain(catalogue.findCourse('colour'));
});

test.each(['general-v1-day-0', 'general-v1-day-99', 'general-v9-day-1', 'unknown-v1-day-1', '../general'])(
  'findLesson returns null for "%s"',
  (lessonId) => {
    expect(catalogue.findLesson(lessonId)).toBeNull();
  },
);

test('creating the catalogue loads only course files', () => {
  const loadContent = createContentLoader();
  const loadContentSpy = Object.assign(jest.fn(loadContent), { keys: loadContent.keys });
  createCatalogue(loadContentSpy);
  expect(loadContentSpy.mock.calls.flat().filter((path) => !path.endsWith('/course.json'))).toEqual([]);
});

test('parseTermLinks separates links from plain text', () => {
  expect(parseTermLinks('[Hard light](hard-light) has an edge.')).toEqual([
    { text: 'Hard light', termId: 'hard-light' },
    { text: ' has an edge.' },
  ]);
});
