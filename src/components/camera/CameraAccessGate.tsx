import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraAccessActions, useCameraPermission } from '@/hooks/useCameraPermission';

import { SampleStamp } from '../journal/SampleStamp';
import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { QueryView } from '../ui/QueryView';
import { ScrollContent } from '../ui/ScrollContent';

interface CameraAccessGateProps {
  isImporting: boolean;
  onImport(): void;
  children(onUnavailable: () => void): ReactNode;
}

const MESSAGE_KEYS = {
  undetermined: { title: 'camera.permissionTitle', message: 'camera.permissionMessage', action: 'camera.allowCamera' },
  denied: { title: 'media.cameraDeniedTitle', message: 'media.cameraDeniedMessage', action: 'media.openSettings' },
  unavailable: { title: 'camera.unavailableTitle', message: 'camera.unavailableMessage', action: 'common.retry' },
} as const;

/** Mounts `children` only while the screen is focused and the camera can be used. Otherwise it explains and offers Import. */
export function CameraAccessGate({ isImporting, onImport, children }: CameraAccessGateProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const permissionQuery = useCameraPermission();
  const { requestPermission, openSettings } = useCameraAccessActions();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const actions = { undetermined: requestPermission, denied: openSettings, unavailable: () => setIsUnavailable(false) };
  return (
    <QueryView query={permissionQuery}>
      {(permission) => {
        const state = permission === 'granted' && isUnavailable ? 'unavailable' : permission;
        if (state === 'granted') return isFocused && children(() => setIsUnavailable(true));
        const { title, message, action } = MESSAGE_KEYS[state];
        return (
          <ScrollContent>
            <MessageView
              illustration={<SampleStamp effect={state === 'undetermined' ? 'original' : 'mono'} />}
              title={t(title)}
              message={t(message)}
            >
              <Button label={t(action)} onPress={actions[state]} />
              <Button variant="tonal" label={t('camera.import')} isLoading={isImporting} onPress={onImport} />
            </MessageView>
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}
