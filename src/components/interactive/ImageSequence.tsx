import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { transitionTiming } from '@/design/motion';
import { playHaptic } from '@/hooks/haptics';
import { useLanguage } from '@/hooks/useLanguage';
import { usePageState } from '@/hooks/usePageState';
import { parseFrameIndex } from '@/lib/interactive/imageSequence';

import { ContentImage, useImageAspectRatio } from '../ui/ContentImage';
import { Slider } from '../ui/Slider';
import { CanvasFrame } from './CanvasFrame';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { PageActions } from './PageActions';

interface SequenceFrameProps {
  imageId: string;
  index: number;
  currentIndex: number;
}

/** The frames are stacked, and those below the current one stay opaque, so a cross-fade never shows the background. */
function SequenceFrame({ imageId, index, currentIndex }: SequenceFrameProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(index <= currentIndex ? 1 : 0, transitionTiming),
  }));
  return (
    <Animated.View aria-hidden={index !== currentIndex} style={[StyleSheet.absoluteFill, fadeStyle]}>
      <ContentImage imageId={imageId} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function ImageSequence({ lesson, page, editor }: InteractivePageProps<'image_sequence'>): ReactNode {
  const language = useLanguage();
  const aspectRatio = useImageAspectRatio(page.frames[0].imageId);
  const pageState = usePageState(editor, page.id, (storedState) => parseFrameIndex(page, storedState));
  const frameIndex = pageState.state;

  function previewFrame(index: number): void {
    if (index !== frameIndex) playHaptic('selection');
    pageState.previewChange(() => index);
  }

  return (
    <InteractiveLayout
      lesson={lesson}
      page={page}
      aspectRatio={aspectRatio}
      renderCanvas={(size) => (
        <CanvasFrame style={size}>
          {page.frames.map(({ imageId }, index) => (
            <SequenceFrame key={imageId} imageId={imageId} index={index} currentIndex={frameIndex} />
          ))}
        </CanvasFrame>
      )}
    >
      <Slider
        isDiscrete
        label={page.controlLabel[language]}
        valueText={page.frames[frameIndex].label[language]}
        value={frameIndex}
        min={0}
        max={page.frames.length - 1}
        onChange={previewFrame}
        onChangeEnd={pageState.saveState}
      />
      <PageActions pageState={pageState} />
    </InteractiveLayout>
  );
}
