import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listDrafts } from '@/lib/journal/draftRepository';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { advanceTimers, pressButton, pressControl, renderApp } from '../utils/renderApp';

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

test('Retake discards the photo and returns to the viewfinder', async () => {
  const { fileStore } = await openViewfinder();
  await pressButton('Take photo');
  await pressButton('Retake');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(await fileStore.listFiles('media')).toEqual([]);
});

test('a screen reader can zoom the photo inside the frame', async () => {
  const { services } = await openViewfinder();
  await pressButton('Take photo');
  fireEvent(screen.getByLabelText('Photo inside the stamp'), 'accessibilityAction', {
    nativeEvent: { actionName: 'zoomIn' },
  });
  await advanceTimers();
  expect(await listDrafts(services.database)).toMatchObject([{ crop: { width: 0.8 } }]);
});

test('a failed capture shows a message', async () => {
  await openViewfinder('captureFailed');
  await pressButton('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t take that photo/);
});

test('a photo taken with low storage can be kept with Retry', async () => {
  const { faults } = await openViewfinder('lowStorage');
  await pressButton('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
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
