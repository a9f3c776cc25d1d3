import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listDrafts } from '@/lib/journal/draftRepository';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { performAccessibilityAction } from '../utils/accessibilityActions';
import { pressButton, pressControl, renderApp, typeText } from '../utils/renderApp';

async function openViewfinder(...faults) {
  const environment = await renderApp('/camera');
  for (const fault of faults) environment.faults.add(fault);
  await pressButton('Continue');
  return environment;
}

test('a photo takes the format and effect of the viewfinder', async () => {
  const { services } = await openViewfinder();
  await pressControl('radio', 'Square');
  await pressControl('radio', 'Warm');
  await pressButton('Take photo');
  expect(await listDrafts(services.database)).toMatchObject([{ format: 'square', effect: 'warm' }]);
});

describe('Retake', () => {
  let fileStore;

  beforeEach(async () => {
    ({ fileStore } = await openViewfinder());
    await pressButton('Take photo');
    await pressButton('Retake');
  });

  test('returns to the viewfinder', () => {
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('deletes the photo', async () => {
    expect(await fileStore.listFiles('media')).toEqual([]);
  });
});

test('Retake asks before it discards a note typed in the editor', async () => {
  await openViewfinder();
  await pressButton('Take photo');
  await pressButton('Save to journal');
  await typeText('Note', 'Half a thought');
  await pressButton('Close');
  await pressButton('Retake');
  expect(screen.getByRole('heading', { name: 'Discard this stamp?' })).toBeOnTheScreen();
});

test('a screen reader can zoom the photo inside the frame', async () => {
  const { services } = await openViewfinder();
  await pressButton('Take photo');
  await performAccessibilityAction('Photo inside the stamp', 'zoomIn');
  expect(await listDrafts(services.database)).toMatchObject([{ crop: { width: 0.8 } }]);
});

test.each([
  ['captureFailed', /didn’t take that photo/],
  ['lowStorage', /out of storage/],
])('a capture with the fault %s shows its message', async (fault, expectedText) => {
  await openViewfinder(fault);
  await pressButton('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('the message of a failed capture can be dismissed', async () => {
  await openViewfinder('captureFailed');
  await pressButton('Take photo');
  await pressButton('Dismiss');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a photo taken with low storage can be kept with Retry', async () => {
  const { faults } = await openViewfinder('lowStorage');
  await pressButton('Take photo');
  faults.clear();
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: 'Save to journal' })).toBeOnTheScreen();
});

test('a device without a camera says so', async () => {
  await openViewfinder('cameraUnavailable');
  expect(screen.getByRole('heading', { name: 'No camera to use' })).toBeOnTheScreen();
});

test('the viewfinder appears on return from Settings', async () => {
  const environment = createNodeEnvironment();
  environment.faults.add('cameraDenied');
  AppState.addEventListener.mockClear();
  await renderApp('/camera', environment);
  await environment.camera.openSettings();
  act(() => AppState.addEventListener.mock.calls.forEach(([, handleChange]) => handleChange('active')));
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
