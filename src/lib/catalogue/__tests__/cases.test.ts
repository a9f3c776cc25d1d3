import { catalogue } from '../../../../dev/node/contentLoader';
import { resetTimeZone, setTimeZone } from '../../../../tests/utils/timeZone';
import { getDailyCase } from '../cases';

const cases = catalogue.listCases();

afterEach(resetTimeZone);

test('no daily case repeats until all have been shown, across a new year', () => {
  const dailyCases = cases.map((_, dayOffset) => getDailyCase(cases, new Date(2027, 11, 20 + dayOffset)));
  expect(new Set(dailyCases).size).toBe(cases.length);
});

test.each(['Asia/Shanghai', 'America/Los_Angeles'])(
  'the daily case is the same for the whole day in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(getDailyCase(cases, new Date(2027, 0, 9, 0, 0))).toBe(getDailyCase(cases, new Date(2027, 0, 9, 23, 59)));
  },
);

test('consecutive days show different categories', () => {
  const categories = [1, 2, 3, 4].map((day) => getDailyCase(cases, new Date(2027, 0, day)).category);
  expect(new Set(categories).size).toBe(4);
});
