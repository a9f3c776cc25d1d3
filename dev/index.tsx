import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactNode } from 'react';

// The bundler inlines EXPO_OS, so each platform's bundle holds only its own root.
const PlatformRoot = lazy(() =>
  process.env.EXPO_OS === 'web' ? import('./browser/BrowserRoot') : import('./DeviceRoot'),
);

function DevRoot(): ReactNode {
  return (
    <Suspense>
      <PlatformRoot />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
