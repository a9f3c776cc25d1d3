import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraScene } from '../camera.fake';
import type { DevEnvironment } from '../environment';

const SAMPLE_INDEXES = { back: 0, front: 1 };

/** Points each lens at one sample image. Zoom magnifies the preview and the photo alike. */
export function createCameraScene(getSampleImageUri: DevEnvironment['getSampleImageUri']): CameraScene {
  function ScenePreview({ sampleIndex, scale }: { sampleIndex: number; scale: number }): ReactNode {
    const [uri, setUri] = useState<string>();
    useEffect(() => {
      void getSampleImageUri(sampleIndex).then(setUri);
    }, [sampleIndex]);
    return <Image source={uri} accessibilityLabel="" style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]} />;
  }

  return {
    renderPreview: ({ facing, zoom }) => <ScenePreview sampleIndex={SAMPLE_INDEXES[facing]} scale={zoom} />,
    async captureImage({ facing, zoom }) {
      const response = await fetch(await getSampleImageUri(SAMPLE_INDEXES[facing]));
      const bitmap = await createImageBitmap(await response.blob());
      const canvas = new OffscreenCanvas(bitmap.width / zoom, bitmap.height / zoom);
      canvas
        .getContext('2d')
        ?.drawImage(bitmap, (canvas.width - bitmap.width) / 2, (canvas.height - bitmap.height) / 2);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  };
}
