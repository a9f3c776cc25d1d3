import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useMediaRecovery } from '@/hooks/useMediaRecovery';
import { useTheme } from '@/hooks/useTheme';

/** The shorter side, in points, from which both platforms treat a device as a tablet. */
const MIN_TABLET_SIDE = 600;

/** app.json locks Android to portrait at launch. This lets a tablet rotate. */
function getOrientation(): 'default' | 'portrait_up' {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIDE ? 'default' : 'portrait_up';
}

export function RootStack(): ReactNode {
  useEntitlementSync();
  useMediaRecovery();
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, text, border } = colors;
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
          orientation: getOrientation(),
          headerShown: false,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="lesson/[lessonId]/index" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="lesson/[lessonId]/complete" options={{ animation: 'fade' }} />
        <Stack.Screen name="capture" options={{ animation: 'slide_from_bottom', fullScreenGestureEnabled: false }} />
        <Stack.Screen name="entry/[entryId]/edit" options={{ presentation: 'modal' }} />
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
