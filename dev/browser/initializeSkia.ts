import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

import type { SkiaModule } from '@/services/device/skiaRenderer';

export async function initializeSkia(): Promise<SkiaModule> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves an asset only through require.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri });
  const { Skia, FilterMode, ImageFormat, MipmapMode, TileMode } = await import('@shopify/react-native-skia');
  // Each offscreen surface takes a WebGL context, of which a page has few, so the browser renders on the CPU.
  const createSurface = Skia.Surface.Make.bind(Skia.Surface);
  const Surface = { Make: createSurface, MakeOffscreen: createSurface };
  return { Skia: { ...Skia, Surface }, FilterMode, ImageFormat, MipmapMode, TileMode };
}
