import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePageState } from '@/hooks/usePageState';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';
import { changeAspectRatio, parseAspectRatio, parseCropState } from '@/lib/interactive/cropEditor';

import { useImageAspectRatio } from '../ui/ContentImage';
import { Reveal } from '../ui/Reveal';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ActionButton } from './ActionButton';
import { CropCanvas } from './CropCanvas';
import { CropPicture } from './CropPicture';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { PageActions } from './PageActions';

export function CropEditor({ lesson, page, editor }: InteractivePageProps<'crop_editor'>): ReactNode {
  const { t } = useTranslation();
  const imageAspectRatio = useImageAspectRatio(page.imageId);
  const pageState = usePageState(editor, page.id, (storedState) => parseCropState(page, imageAspectRatio, storedState));
  const [isResultShown, setIsResultShown] = useState(false);
  const { aspectRatio, crop } = pageState.state;
  const cropAspectRatio = parseAspectRatio(aspectRatio);

  function renderFrame(size: Size): ReactNode {
    return (
      <CropCanvas
        imageId={page.imageId}
        crop={crop}
        size={size}
        onChangeEnd={(changedCrop) => pageState.saveState({ aspectRatio, crop: changedCrop })}
      />
    );
  }

  function renderPicture(size: Size): ReactNode {
    return <CropPicture imageId={page.imageId} crop={crop} size={size} />;
  }

  function renderResult(size: Size): ReactNode {
    return (
      <Reveal accessible role="img" aria-label={t('interactive.cropResult')} style={[styles.result, size]}>
        {renderPicture(fitSize(cropAspectRatio, size))}
      </Reveal>
    );
  }

  return (
    <InteractiveLayout
      isDraggable
      lesson={lesson}
      page={page}
      aspectRatio={imageAspectRatio}
      renderCanvas={isResultShown ? renderResult : renderFrame}
    >
      <SegmentedControl
        label={t('interactive.cropFrame')}
        options={page.aspectRatios.map((name) => ({ value: name, label: name }))}
        value={aspectRatio}
        onChange={(name) => pageState.saveState(changeAspectRatio(crop, name, imageAspectRatio))}
      />
      <PageActions pageState={pageState} result={{ lesson, aspectRatio: cropAspectRatio, renderPicture }}>
        <ActionButton
          icon={isResultShown ? 'crop' : 'eye'}
          label={t(isResultShown ? 'interactive.showFrame' : 'interactive.showResult')}
          onPress={() => setIsResultShown(!isResultShown)}
        />
      </PageActions>
    </InteractiveLayout>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'center', justifyContent: 'center' } });
