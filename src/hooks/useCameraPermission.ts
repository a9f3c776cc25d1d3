import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

import { useScreenQuery } from './useScreenQuery';

/** Reads the permission again whenever the app returns to the foreground, such as from Settings. */
export function useCameraPermission(): UseQueryResult<CameraPermission> {
  const { camera } = useServices();
  const query = useScreenQuery(['cameraPermission'], () => camera.getPermission());
  const { refetch } = query;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return query;
}

export function useCameraAccessActions(): { requestPermission(): void; openSettings(): void } {
  const { camera } = useServices();
  const { mutate: requestPermission } = useMutation({ mutationFn: () => camera.requestPermission() });
  const { mutate: openSettings } = useMutation({ mutationFn: () => camera.openSettings() });
  return { requestPermission, openSettings };
}
