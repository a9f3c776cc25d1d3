import { render } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { launchCameraAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera } from '../camera';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

function renderPreview(props) {
  render(<camera.Preview facing="back" zoom={1} {...props} />);
  return CameraView.mock.lastCall[0];
}

test('takePicture rejects a result without a uri', async () => {
  const ref = createRef();
  renderPreview({ ref }).ref.current = { takePictureAsync: async () => ({ width: 3, height: 4 }) };
  await expect(ref.current.takePicture()).rejects.toThrow('no uri');
});

test('the front camera mirrors the photo as it does the preview', () => {
  expect(renderPreview({ facing: 'front' }).mirror).toBe(true);
});

test.each([
  ['ios', 1, 0],
  ['ios', 10, 0.5],
  ['android', 1, 0],
  ['android', 4, 0.5],
])('on %s, a magnification of %d is the zoom fraction %d', (platform, zoom, expectedFraction) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(renderPreview({ zoom }).zoom).toBeCloseTo(expectedFraction);
});

test('a permission that cannot be requested again is denied', async () => {
  ExpoCamera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
  expect(await camera.getPermission()).toBe('denied');
});

test('a permission that can be requested again is undetermined until this run has requested it', async () => {
  const response = { status: 'denied', granted: false, canAskAgain: true };
  ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(response);
  ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect(await camera.getPermission()).toBe('undetermined');
  await camera.requestPermission();
  expect(await camera.getPermission()).toBe('denied');
});

test('takeSystemPhoto returns null on cancel', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.takeSystemPhoto()).toBeNull();
});

test.each([
  [[], 'onUnavailable'],
  [['Back Camera'], 'onReady'],
])('on iOS, a ready camera with the lenses %j calls %s', async (lenses, callbackName) => {
  const callback = jest.fn();
  const { ref, onCameraReady } = renderPreview({ [callbackName]: callback });
  ref.current = { getAvailableLensesAsync: async () => lenses };
  await onCameraReady();
  expect(callback).toHaveBeenCalled();
});
