import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';

import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/camera';

import type { Faults } from './faults';

type CameraSettings = Pick<CameraPreviewProps, 'facing' | 'zoom'>;

/** What the fake camera points at. */
export interface CameraScene {
  captureImage(settings: CameraSettings): Promise<string>;
  renderPreview?(settings: CameraSettings): ReactNode;
}

/** Permission starts undetermined, and a request grants it unless the cameraDenied fault is active. */
export function createFakeCamera(faults: Faults, scene: CameraScene): Camera {
  let hasRequestedPermission = false;

  async function getPermission(): Promise<CameraPermission> {
    if (faults.has('cameraDenied')) return 'denied';
    return hasRequestedPermission ? 'granted' : 'undetermined';
  }

  async function takePicture(settings: CameraSettings): Promise<string> {
    if (faults.has('captureFailed') || faults.has('cameraUnavailable')) throw new Error('Image could not be captured');
    return scene.captureImage(settings);
  }

  function CameraPreview({ ref, facing, zoom, onReady, onUnavailable }: CameraPreviewProps): ReactNode {
    const reportStatus = useEffectEvent(() => (faults.has('cameraUnavailable') ? onUnavailable() : onReady()));
    useEffect(() => {
      reportStatus();
    }, []);
    useImperativeHandle(ref, () => ({ takePicture: () => takePicture({ facing, zoom }) }));
    return scene.renderPreview?.({ facing, zoom });
  }

  return {
    Preview: CameraPreview,
    getPermission,
    requestPermission() {
      hasRequestedPermission = true;
      return getPermission();
    },
    /** Acts as a user who allows the camera in Settings. */
    async openSettings() {
      hasRequestedPermission = true;
      faults.delete('cameraDenied');
    },
    takeSystemPhoto: () => takePicture({ facing: 'back', zoom: 1 }),
  };
}
