import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design/tokens';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { useStampCapture } from '@/hooks/useStampCapture';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { useToastsAtTop } from '@/hooks/useToastPlacement';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';
import { takePicture } from '@/lib/media/takePicture';
import type { CameraPreviewHandle } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

import { DraftBanner } from '../journal/DraftBanner';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { ModalHeader } from '../ui/ScreenHeader';
import { CameraAccessGate } from './CameraAccessGate';
import { StampReview } from './StampReview';
import { Viewfinder, type ViewfinderSettings } from './Viewfinder';

/** What opened the camera. It decides where a saved stamp leads. */
export type CameraOrigin = 'tab' | 'case' | 'picker';

export function StampCamera({ origin, sourceCase }: { origin: CameraOrigin; sourceCase?: DesignCase }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { photoLibrary } = useServices();
  const { width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useToastsAtTop(isFocused);
  const { draft, earlierDrafts, isPending, error, capturePhoto, dismissError, retryStoring } = useStampCapture();
  const [settings, setSettings] = useState<ViewfinderSettings>({
    format: 'portrait',
    effect: 'original',
    facing: 'back',
  });
  const isTab = origin === 'tab';
  const initialValues = {
    effect: settings.effect,
    sourceCaseId: sourceCase?.id ?? null,
    note: sourceCase ? `${sourceCase.title[language]}\n${sourceCase.tryPrompt[language]}` : '',
  };

  function importPhoto(): void {
    capturePhoto({ initialValues, getPhotoUri: async () => (await photoLibrary.pickImages(1))[0] });
  }

  function takePhoto(preview: CameraPreviewHandle): void {
    const viewfinder = { format: settings.format, windowSize: { width, height } };
    capturePhoto({ initialValues, viewfinder, getPhotoUri: () => takePicture(preview) });
  }

  function openEditor(entryId: string): void {
    const editorHref = `/entry/${entryId}/edit?origin=${origin}` as const;
    if (isTab) router.navigate(editorHref);
    else router.replace(editorHref);
  }

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        {!isTab && <ModalHeader title={sourceCase?.title[language] ?? t('media.stampCamera')} />}
        <View style={styles.notices}>
          {error && (
            <Banner
              isError
              message={getErrorMessage(error)}
              onRetry={retryStoring}
              onDismiss={retryStoring ? undefined : dismissError}
            />
          )}
          {!error && isTab && !draft && <DraftBanner drafts={earlierDrafts} />}
        </View>
        {draft ? (
          <StampReview draft={draft} onOpenEditor={() => openEditor(draft.id)} />
        ) : (
          <CameraAccessGate isImporting={isPending} onImport={importPhoto}>
            {(onUnavailable) => (
              <Viewfinder
                settings={settings}
                isBusy={isPending}
                onChangeSettings={(changes) => setSettings({ ...settings, ...changes })}
                onCapture={takePhoto}
                onImport={importPhoto}
                onUnavailable={onUnavailable}
              />
            )}
          </CameraAccessGate>
        )}
        {!isTab && <View style={{ height: insets.bottom }} />}
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: sizes.maxTextWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
