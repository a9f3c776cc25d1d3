import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { fitSize } from '@/lib/geometry';

import type { CameraScene } from '../camera.fake';
import type { DevEnvironment } from '../environment';

const SAMPLE_INDEXES = { back: 0, front: 1 };

interface ScenePreviewProps extends Pick<DevEnvironment, 'getSampleImageUri'>, Pick<ViewProps, 'onLayout'> {
  sampleIndex: number;
  zoom: number;
}

function ScenePreview({ getSampleImageUri, sampleIndex, zoom, onLayout }: ScenePreviewProps): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    void getSampleImageUri(sampleIndex).then(setUri);
  }, [getSampleImageUri, sampleIndex]);
  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <Image source={uri} accessibilityLabel="" style={{ flex: 1, transform: [{ scale: zoom }] }} />
    </View>
  );
}

/** Points each lens at one sample image. As on iOS, a photo is cropped to what the preview shows. */
export function createCameraScene(getSampleImageUri: DevEnvironment['getSampleImageUri']): CameraScene {
  let previewAspectRatio = 3 / 4;
  return {
    renderPreview: ({ facing, zoom }) => (
      <ScenePreview
        getSampleImageUri={getSampleImageUri}
        sampleIndex={SAMPLE_INDEXES[facing]}
        zoom={zoom}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) previewAspectRatio = layout.width / layout.height;
        }}
      />
    ),
    async captureImage({ facing, zoom }) {
      const response = await fetch(await getSampleImageUri(SAMPLE_INDEXES[facing]));
      const bitmap = await createImageBitmap(await response.blob());
      const { width, height } = fitSize(previewAspectRatio, bitmap);
      const canvas = new OffscreenCanvas(width / zoom, height / zoom);
      canvas
        .getContext('2d')
        ?.drawImage(bitmap, (canvas.width - bitmap.width) / 2, (canvas.height - bitmap.height) / 2);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  };
}
