import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { textStylesByLanguage } from '@/design/typography';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useLanguage } from '@/hooks/useLanguage';
import { isTabletDevice } from '@/hooks/useLayout';
import { useMediaRecovery } from '@/hooks/useMediaRecovery';
import { useTheme } from '@/hooks/useTheme';

const FULL_SCREEN_EDITOR_OPTIONS = { animation: 'slide_from_bottom', fullScreenGestureEnabled: false } as const;

export function RootStack(): ReactNode {
  useEntitlementSync();
  useMediaRecovery();
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, text, border } = colors;
  const { fontFamily, fontSize, fontWeight = '400' } = textStylesByLanguage[useLanguage()].heading;
  return (
    <ThemeProvider
      value={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background, card: background, text, primary: text, border },
      }}
    >
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          // app.json locks Android to portrait at launch. This lets a tablet rotate.
          orientation: isTabletDevice() ? 'default' : 'portrait_up',
          headerShown: false,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTitleStyle: { fontFamily, fontSize, fontWeight },
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="lesson/[lessonId]/index" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="lesson/[lessonId]/complete" options={{ animation: 'fade' }} />
        <Stack.Screen name="capture" options={FULL_SCREEN_EDITOR_OPTIONS} />
        <Stack.Screen
          name="entry/[entryId]/edit"
          options={isTabletDevice() ? FULL_SCREEN_EDITOR_OPTIONS : { presentation: 'modal' }}
        />
        <Stack.Screen name="entry/[entryId]/share" options={{ presentation: 'modal' }} />
        <Stack.Screen name="settings/index" options={{ headerShown: true }} />
        <Stack.Screen name="settings/credits" options={{ headerShown: true }} />
        <Stack.Screen name="work/[lessonId]/index" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
        <Stack.Screen name="terms" options={{ presentation: 'modal' }} />
        <Stack.Screen name="privacy" options={{ presentation: 'modal' }} />
      </Stack>
    </ThemeProvider>
  );
}
