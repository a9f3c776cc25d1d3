import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { fontAssets } from '@/design/typography';
import { useSettings } from '@/hooks/useSettings';

import { FatalErrorScreen } from './FatalErrorScreen';
import { LanguageProvider } from './LanguageProvider';

/** Holds the splash screen until the fonts and settings have loaded. Reading the settings opens the database. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Feather.font });
  const settings = useSettings();
  const isReady = areFontsLoaded && settings.isFetched;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (fontError) throw fontError;
  if (!isReady) return null;
  return (
    <LanguageProvider preference={settings.data?.language}>
      {settings.data ? (
        children
      ) : (
        <FatalErrorScreen titleKey="common.databaseFailedTitle" error={settings.error} onRetry={settings.refetch} />
      )}
    </LanguageProvider>
  );
}
