import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { ENTRY_PAGE_SIZE, listEntries, listRecentTags, upsertEntry } from '../entryRepository';

const CAFE = 'Café at 100% light';
const FLOWERS = '日常插花课';
const STAIRS = 'Stairs';

describe('with three entries', () => {
  const environment = createNodeEnvironment();
  const { database } = environment.services;

  beforeAll(async () => {
    await seedEntry(environment, { note: CAFE, tags: ['window', 'blue'], favourite: true });
    await seedEntry(environment, { note: FLOWERS, tags: ['硬光', 'blue'], ageInDays: 1 });
    await seedEntry(environment, { note: STAIRS, tags: ['window seat'], sourceCaseId: 'allium', ageInDays: 2 });
  });

  test.each([
    [{}, [CAFE, FLOWERS, STAIRS]],
    [{ isOldestFirst: true }, [STAIRS, FLOWERS, CAFE]],
    [{ query: 'ＣＡＦＥ' }, [CAFE]],
    [{ query: '花' }, [FLOWERS]],
    [{ query: '#Window' }, [CAFE, STAIRS]],
    [{ query: ' light  blue ' }, [CAFE]],
    [{ query: '花，blue' }, [FLOWERS]],
    [{ query: '课硬' }, []],
    [{ query: '%' }, [CAFE]],
    [{ query: '_' }, []],
    [{ query: "'; --" }, []],
    [{ tags: ['Window'] }, [CAFE]],
    [{ tags: ['window seat', '硬光'] }, [FLOWERS, STAIRS]],
    [{ tags: ['seat'] }, []],
    [{ tags: [] }, []],
    [{ tags: ['blue', 'window seat'], isFavouritesOnly: true }, [CAFE]],
    [{ sourceCaseId: 'allium' }, [STAIRS]],
  ])('listEntries with %j returns %j', async (filter, expectedNotes) => {
    expect((await listEntries(database, filter)).map(({ note }) => note)).toEqual(expectedNotes);
  });
});

test('listRecentTags orders by use count and then by recency', async () => {
  const environment = createNodeEnvironment();
  for (const [ageInDays, tag] of ['newest', 'older', 'frequent', 'frequent', 'earliest'].entries())
    await seedEntry(environment, { tags: [tag], ageInDays });
  expect(await listRecentTags(environment.services.database)).toEqual(['frequent', 'newest', 'older', 'earliest']);
});

test.each([false, true])(
  'paging with isOldestFirst=%s returns entries of equal time once each',
  async (isOldestFirst) => {
    const environment = createNodeEnvironment();
    const { database } = environment.services;
    const entry = await seedEntry(environment);
    for (let index = 0; index < ENTRY_PAGE_SIZE; index += 1)
      await upsertEntry(database, { ...entry, id: `copy-${index}` });

    const firstPage = await listEntries(database, { isOldestFirst });
    const secondPage = await listEntries(database, { isOldestFirst }, firstPage.at(-1));

    expect(secondPage).toHaveLength(1);
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(ENTRY_PAGE_SIZE + 1);
  },
);
