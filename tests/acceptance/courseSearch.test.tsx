import { screen } from '@testing-library/react-native';

import { saveSetting } from '@/lib/settings/settings';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { renderApp, typeText } from '../utils/renderApp';

describe('acceptance 12: course search works offline', () => {
  test.each([
    ['en', 'Search courses'],
    ['zh', '搜索课程'],
  ])('花 narrows the catalogue to the flower course in %s', async (language, searchLabel) => {
    const environment = createNodeEnvironment();
    environment.faults.add('offline');
    await saveSetting(environment.services.database, 'language', language);
    await renderApp('/', environment);
    await typeText(searchLabel, '花');
    const shownCourses = catalogue.listCourses().filter((course) => screen.queryByText(course.title[language]));
    expect(shownCourses.map(({ id }) => id)).toEqual(['flowers']);
  });
});
