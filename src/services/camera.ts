import type { ComponentType, Ref } from 'react';

/** `undetermined` means that the system prompt has not been answered yet. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraPreviewHandle {
  /** Returns the URI of a temporary photo. On Android, a call before onReady never settles. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  facing: 'back' | 'front';
  /** The approximate magnification, from 1. */
  zoom: number;
  onReady(): void;
  onUnavailable(): void;
}

export interface Camera {
  /** Covers its parent. Mount one at most, because Android's teardown unbinds every camera. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings, which lists every permission. */
  openSettings(): Promise<void>;
  /** Opens the system's camera screen. Returns the photo's URI, or null on cancel. */
  takeSystemPhoto(): Promise<string | null>;
}
