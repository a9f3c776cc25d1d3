import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FatalErrorScreen } from '@/components/root/FatalErrorScreen';
import { LanguageProvider } from '@/components/root/LanguageProvider';
import { RootStack } from '@/components/root/RootStack';
import { StartupGate } from '@/components/root/StartupGate';
import { ToastHost } from '@/components/root/ToastHost';
import { createQueryClient } from '@/lib/state/queryClient';

void SplashScreen.preventAutoHideAsync();

/** Puts the tabs below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LanguageProvider>
      <FatalErrorScreen titleKey="common.crashTitle" error={error} onRetry={retry} />
    </LanguageProvider>
  );
}

export default function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StartupGate>
            <RootStack />
            <ToastHost />
          </StartupGate>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
