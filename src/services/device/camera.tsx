import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { launchCameraAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../camera';

/** expo-camera does not report the lens's maximum magnification, so these are estimates. */
const TYPICAL_MAX_ZOOM = { ios: 100, android: 8 };

/** CameraView takes a fraction of the zoom range, which is exponential on iOS and linear on Android. */
function getZoomFraction(zoom: number): number {
  if (zoom === 1) return 0;
  return Platform.OS === 'ios' ? Math.log(zoom) / Math.log(TYPICAL_MAX_ZOOM.ios) : zoom / TYPICAL_MAX_ZOOM.android;
}

function CameraPreview({ ref, facing, zoom, onReady, onUnavailable }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync();
      // On iOS, a failed write resolves without a uri.
      if (!picture?.uri) throw new Error('takePictureAsync returned no uri');
      return picture.uri;
    },
  }));

  /** iOS reports a ready camera and no mount error on a device that has no lens. */
  async function handleCameraReady(): Promise<void> {
    const lenses = Platform.OS === 'ios' ? await viewRef.current?.getAvailableLensesAsync() : undefined;
    if (lenses?.length === 0) onUnavailable();
    else onReady();
  }

  return (
    <CameraView
      ref={viewRef}
      mirror={facing === 'front'}
      facing={facing}
      zoom={getZoomFraction(zoom)}
      onCameraReady={handleCameraReady}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

let hasRequestedPermission = false;

export const camera: Camera = {
  Preview: CameraPreview,
  async getPermission() {
    const { granted, canAskAgain, status } = await ExpoCamera.getCameraPermissionsAsync();
    // Android reports an expired "Only this time" grant as denied, although it can prompt again.
    return !granted && canAskAgain && !hasRequestedPermission ? 'undetermined' : status;
  },
  async requestPermission() {
    hasRequestedPermission = true;
    return (await ExpoCamera.requestCameraPermissionsAsync()).status;
  },
  openSettings: () => Linking.openSettings(),
  async takeSystemPhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return assets?.[0].uri ?? null;
  },
};
