import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';
import type { ImageSource } from '@/lib/media/storedPhoto';
import { addLessonPhotos } from '@/lib/progress/lessonPhotos';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import { showToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { ActionButton } from './ActionButton';
import { OffscreenPictures, type OffscreenPicturesProps, type PictureRefs } from './OffscreenPictures';

export interface PageResult {
  lesson: Lesson;
  aspectRatio: number;
  /** Each picture becomes one photo. The default is 1. */
  pictureCount?: number;
  renderPicture(size: Size, index: number): ReactNode;
}

const PHOTO_LONG_SIDE_PIXELS = 1600;
const RENDER_TIMEOUT_MS = 10_000;

/** Returns whole points, because a fractional size leaves a blank line at the edge of a capture. */
function getPictureSize(aspectRatio: number): Size {
  const longSide = PHOTO_LONG_SIDE_PIXELS / PixelRatio.get();
  const { width, height } = fitSize(aspectRatio, { width: longSide, height: longSide });
  return { width: Math.round(width), height: Math.round(height) };
}

/** Adds a page's result to the lesson's photos. It captures a copy that has no handles and a fixed resolution. */
export function KeepButton({ lesson, aspectRatio, pictureCount = 1, renderPicture }: PageResult): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [request, setRequest] = useState<OffscreenPicturesProps | null>(null);

  const keepPhotos = useMutation({
    async mutationFn() {
      const size = getPictureSize(aspectRatio);
      const pictures = Array.from({ length: pictureCount }, (_, index) => renderPicture(size, index));
      const pictureRefs = await rejectAfterTimeout(
        new Promise<PictureRefs>((onReady) => setRequest({ pictures, onReady })),
        RENDER_TIMEOUT_MS,
        new Error(`Pictures of lessonId=${lesson.id} did not render within ${RENDER_TIMEOUT_MS} ms`),
      );
      const sources: ImageSource[] = [];
      for (const pictureRef of pictureRefs) {
        sources.push({ kind: 'file', uri: await services.viewCapture.captureView(pictureRef) });
      }
      await addLessonPhotos(services, lesson, sources);
    },
    onSuccess() {
      playHaptic('success');
      showToast(t('interactive.kept', { count: pictureCount }));
    },
    onSettled: () => setRequest(null),
  });

  return (
    <>
      {/* The spinner replaces the label, because a wider button could wrap the row and resize the canvas. */}
      <ActionButton
        label={keepPhotos.isPending ? '' : t('interactive.keep')}
        aria-label={t('interactive.keepAsPhoto')}
        isLoading={keepPhotos.isPending}
        onPress={() => keepPhotos.mutate()}
      />
      {request && <OffscreenPictures {...request} />}
    </>
  );
}
