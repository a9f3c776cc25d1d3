import { shareAsync } from 'expo-sharing';

import { shareSheet } from '../shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile passes the type for each platform and an iPad anchor', async () => {
  await shareSheet.shareFile('cache/work.pdf', 'application/pdf');
  expect(shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    anchor: { width: 1, height: 1 },
  });
});

test('shareFile passes a file URI', async () => {
  await shareSheet.shareFile('cache/work.pdf', 'application/pdf');
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:.*\/work\.pdf$/);
});
