import type { SkiaModule } from '@/services/device/skiaRenderer';

let skiaPromise: Promise<SkiaModule> | undefined;

async function initializeSkia(): Promise<SkiaModule> {
  // Node's own require bypasses Jest's sandbox, whose TextDecoder polyfill CanvasKit cannot use.
  const requireModule = process.getBuiltinModule('module').createRequire(__filename);
  const wasmBytes = process
    .getBuiltinModule('fs')
    .readFileSync(requireModule.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  const canvasKit = await requireModule('canvaskit-wasm/bin/full/canvaskit')({
    // Synchronous compilation finishes under fake timers too.
    instantiateWasm: (imports: WebAssembly.Imports, onInstance: (instance: WebAssembly.Instance) => unknown) =>
      onInstance(new WebAssembly.Instance(new WebAssembly.Module(wasmBytes), imports)),
  });
  const { JsiSkApi } = requireModule('@shopify/react-native-skia/lib/commonjs/skia/web');
  return { ...requireModule('@shopify/react-native-skia/lib/commonjs/skia/types'), Skia: JsiSkApi(canvasKit) };
}

/** Loads CanvasKit on the first call. */
export function loadSkia(): Promise<SkiaModule> {
  skiaPromise ??= initializeSkia();
  return skiaPromise;
}
