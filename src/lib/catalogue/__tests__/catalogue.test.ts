import { catalogue, createContentLoader } from '../../../../dev/node/contentLoader';
import { createCatalogue } from '../catalogue';
import { searchCourses } from '../searchCourses';
import { parseTermLinks } from '../termLinks';

test.each(['color', 'COLOUR', 'ｃｏｌｏｕｒ', '色彩'])('"%s" finds the colour course', (query) => {
  expect(searchCourses(catalogue.listCourses(), query)).toContain(catalogue.findCourse('colour'));
});

test.each([
  ['English title', 'STEM'],
  ['Chinese title', '一枝'],
  ['keywords', 'ikeb'],
])('searchCourses matches a substring of the %s', (_field, query) => {
  const flowers = { title: { en: 'One stem', zh: '一枝花' }, keywords: ['ikebana'] };
  const table = { title: { en: 'The table', zh: '餐桌' }, keywords: ['plate'] };
  expect(searchCourses([table, flowers], query)).toEqual([flowers]);
});

test('findLesson finds the last day of a course', () => {
  expect(catalogue.findLesson('visual-story-v1-day-14')).toMatchObject({ courseId: 'visual-story', day: 14 });
});

test.each(['general-v1-day-0', 'general-v1-day-22', 'general-v9-day-1', 'unknown-v1-day-1', '../general'])(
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
