import { createCatalogue, type Catalogue, type ContentLoader } from '@/lib/catalogue/catalogue';

const COURSE_PATH = './courses/general/v2/course.json';

/** The bundled catalogue plus a version 2 of the general plan, which makes version 1 a legacy version. */
export function createFixtureCatalogue(loadContent: ContentLoader): Catalogue {
  function loadFixtureContent(path: string): unknown {
    const content = loadContent(path.replace('/general/v2/', '/general/v1/'));
    return path === COURSE_PATH ? { ...(content as object), version: 2 } : content;
  }
  return createCatalogue(Object.assign(loadFixtureContent, { keys: () => [...loadContent.keys(), COURSE_PATH] }));
}
