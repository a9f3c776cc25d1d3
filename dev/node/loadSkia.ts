import type { SkiaModule } from '@/services/device/skiaRenderer';

let skiaPromise: Promise<SkiaModule> | undefined;

async function initializeSkia(): Promise<SkiaModule> {
  // Node's own require loads these modules without Jest's transforms and React Native's polyfills.
  const requireModule = process.getBuiltinModule('module').createRequire(__filename);
  const canvasKit = await requireModule('canvaskit-wasm/bin/full/canvaskit')();
  const { JsiSkApi } = requireModule('@shopify/react-native-skia/lib/commonjs/skia/web');
  return { ...requireModule('@shopify/react-native-skia/lib/commonjs/skia/types'), Skia: JsiSkApi(canvasKit) };
}

/** Loads CanvasKit on the first call. */
export function loadSkia(): Promise<SkiaModule> {
  skiaPromise ??= initializeSkia();
  return skiaPromise;
}
