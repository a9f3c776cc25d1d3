import type * as SkiaPackage from '@shopify/react-native-skia';

import type { Size } from '@/lib/catalogue/schemas/primitives';
import { getPixelRectangle, limitSize } from '@/lib/media/pixelGeometry';

import type { FileStore } from '../fileStore';
import type { RenderOptions, RenderTarget } from '../imageProcessor';

export type SkiaModule = Pick<typeof SkiaPackage, 'Skia' | 'FilterMode' | 'ImageFormat' | 'MipmapMode' | 'TileMode'>;

/** Registers a Skia object for disposal. Throws if Skia returned null from the call named callName. */
type TrackResource = <Resource extends { dispose(): void }>(resource: Resource | null, callName: string) => Resource;

const JPEG_QUALITY = 90;

const COLOR_GRADE_SHADER = `
uniform shader image;
uniform float saturation;
uniform float3 gamma;
uniform float contrast;
uniform float3 blackPoint;
uniform float3 whitePoint;

half4 main(float2 position) {
  float3 color = image.eval(position).rgb;
  float luma = dot(color, float3(0.299, 0.587, 0.114));
  color = pow(saturate(mix(float3(luma), color, saturation)), gamma);
  color += contrast * color * (1 - color) * (2 * color - 1);
  return half4(mix(blackPoint, whitePoint, color), 1);
}`;

/** Disposes the tracked objects when `operation` ends, because the garbage collector frees them too late. */
function runWithResources<Result>(operation: (trackResource: TrackResource) => Result): Result {
  const resources: { dispose(): void }[] = [];
  try {
    return operation((resource, callName) => {
      if (!resource) throw new Error(`Skia ${callName} returned null`);
      resources.push(resource);
      return resource;
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}

function renderJpeg(
  { Skia, FilterMode, ImageFormat, MipmapMode, TileMode }: SkiaModule,
  image: SkiaPackage.SkImage,
  { maxDimension, crop, colorGrade }: RenderOptions,
): { bytes: Uint8Array; size: Size } {
  const sourceRectangle = getPixelRectangle({ width: image.width(), height: image.height() }, crop);
  const size = limitSize(sourceRectangle, maxDimension);
  return runWithResources((trackResource) => {
    let shader = trackResource(
      image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Nearest),
      'makeShaderOptions',
    );
    if (colorGrade) {
      const { saturation, gamma, contrast, blackPoint, whitePoint } = colorGrade;
      const uniforms = [saturation, ...gamma, contrast, ...blackPoint, ...whitePoint];
      const effect = trackResource(Skia.RuntimeEffect.Make(COLOR_GRADE_SHADER), 'RuntimeEffect.Make');
      shader = trackResource(effect.makeShaderWithChildren(uniforms, [shader]), 'makeShaderWithChildren');
    }
    const paint = trackResource(Skia.Paint(), 'Paint');
    paint.setShader(shader);

    const surface = trackResource(
      Skia.Surface.MakeOffscreen(size.width, size.height, { colorSpace: 'display-p3' }),
      'MakeOffscreen',
    );
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.scale(size.width / sourceRectangle.width, size.height / sourceRectangle.height);
    canvas.translate(-sourceRectangle.x, -sourceRectangle.y);
    canvas.drawPaint(paint);
    surface.flush();

    const snapshot = trackResource(surface.makeImageSnapshot(), 'makeImageSnapshot');
    const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    if (!bytes) throw new Error('Skia encodeToBytes returned null');
    return { bytes, size };
  });
}

/** Decodes sourceBytes once, writes one JPEG per target and returns their sizes. Transparent areas become white. */
export async function writeRenderedImages(
  skiaModule: SkiaModule,
  fileStore: FileStore,
  sourceBytes: Uint8Array,
  targets: readonly RenderTarget[],
): Promise<Size[]> {
  const jpegs = runWithResources((trackResource) => {
    const data = trackResource(skiaModule.Skia.Data.fromBytes(sourceBytes), 'Data.fromBytes');
    const image = trackResource(skiaModule.Skia.Image.MakeImageFromEncoded(data), 'MakeImageFromEncoded');
    return targets.map((target) => ({ path: target.path, ...renderJpeg(skiaModule, image, target) }));
  });
  for (const { path, bytes } of jpegs) await fileStore.writeBytes(path, bytes);
  return jpegs.map(({ size }) => size);
}
