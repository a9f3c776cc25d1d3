import { createI18n } from '@/lib/i18n/i18n';

import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { resetTimeZone, setTimeZone } from '../../../../tests/utils/timeZone';
import { formatLocalDate, formatRelativeDate } from '../localDate';

afterEach(resetTimeZone);

test('an entry keeps its calendar date in another time zone', async () => {
  const environment = createNodeEnvironment();
  environment.clock.setTime('2027-01-09T17:30:00Z');
  setTimeZone('Asia/Shanghai');
  const { localDate } = await seedEntry(environment);
  setTimeZone('America/Los_Angeles');
  expect(formatLocalDate(localDate, 'en', 'full')).toBe('10 January 2027');
});

test.each([
  ['2027-03-01', 'Today'],
  ['2027-02-28', 'Yesterday'],
  ['2027-01-06', '6 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on 1 March 2027, %s reads %j', (localDate, expectedText) => {
  expect(formatRelativeDate(localDate, new Date(2027, 2, 1, 0, 5), 'en', createI18n('en').t)).toBe(expectedText);
});
