import { captureRef } from 'react-native-view-shot';

import { viewCapture } from '../viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/captures/a.jpg', 'file:///captures/a.jpg'])('captureView returns a file URI for %s', async (location) => {
  captureRef.mockResolvedValue(location);
  expect(await viewCapture.captureView({ current: null })).toBe('file:///captures/a.jpg');
});
