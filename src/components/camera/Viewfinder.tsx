import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { effectTints } from '@/design/tokens';
import type { Effect } from '@/lib/journal/effects';
import { STAMP_ASPECT_RATIOS, type StampFormat } from '@/lib/journal/stampFormat';
import type { CameraPreviewHandle, CameraPreviewProps } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

import { IconButton } from '../ui/IconButton';
import { Stamp } from '../ui/Stamp';
import { CameraLayout } from './CameraLayout';
import { ShutterButton } from './ShutterButton';
import { ZoomControl } from './ZoomControl';

export interface ViewfinderSettings {
  format: StampFormat;
  effect: Effect;
  facing: CameraPreviewProps['facing'];
}

interface ViewfinderProps {
  settings: ViewfinderSettings;
  isBusy: boolean;
  onChangeSettings(changes: Partial<ViewfinderSettings>): void;
  onCapture(preview: CameraPreviewHandle): void;
  onImport(): void;
  onUnavailable(): void;
}

/** Approximations of the effects. Android's preview is a SurfaceView, which no blend mode reaches. */
const LIVE_OVERLAYS: Partial<Record<Effect, ViewStyle>> = {
  original: {},
  warm: { backgroundColor: effectTints.warm },
  faded: { backgroundColor: effectTints.faded },
  mono: Platform.OS === 'ios' ? { backgroundColor: effectTints.mono, mixBlendMode: 'saturation' } : undefined,
};

export function Viewfinder({
  settings,
  isBusy,
  onChangeSettings,
  onCapture,
  onImport,
  onUnavailable,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState(1);
  const { format, effect, facing } = settings;

  function flipCamera(): void {
    setZoom(1);
    onChangeSettings({ facing: facing === 'back' ? 'front' : 'back' });
  }

  /** Retry then opens the other lens, for a device that has only one. */
  function handleUnavailable(): void {
    flipCamera();
    onUnavailable();
  }

  return (
    <CameraLayout
      format={format}
      hint={LIVE_OVERLAYS[effect] ? undefined : t('camera.effectAfterCapture')}
      effect={effect}
      onChangeEffect={(value) => onChangeSettings({ effect: value })}
      onChangeFormat={(value) => onChangeSettings({ format: value })}
      renderStamp={(width) => (
        <Stamp width={width} aspectRatio={STAMP_ASPECT_RATIOS[format]}>
          <Preview
            ref={previewRef}
            facing={facing}
            zoom={zoom}
            onReady={() => setIsReady(true)}
            onUnavailable={handleUnavailable}
          />
          <View style={[StyleSheet.absoluteFill, LIVE_OVERLAYS[effect]]} />
          <ZoomControl zoom={zoom} onChange={setZoom} />
        </Stamp>
      )}
    >
      <IconButton variant="round" icon="image" label={t('camera.import')} disabled={isBusy} onPress={onImport} />
      <ShutterButton
        isReady={isReady}
        isBusy={isBusy}
        onPress={() => previewRef.current && onCapture(previewRef.current)}
      />
      <IconButton variant="round" icon="refresh-cw" label={t('camera.flip')} disabled={isBusy} onPress={flipCamera} />
    </CameraLayout>
  );
}
