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
import { CropCanvas } from './CropCanvas';
import { CropPicture } from './CropPicture';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { KeepButton } from './KeepButton';
import { ActionButton, PageActions, ResetButton } from './PageActions';

export function CropEditor({ lesson, page, editor }: InteractivePageProps<'crop_editor'>): ReactNode {
  const { t } = useTranslation();
  const imageAspectRatio = useImageAspectRatio(page.imageId);
  const pageState = usePageState(editor, page.id, (storedState) => parseCropState(page, imageAspectRatio, storedState));
  const [isResultShown, setIsResultShown] = useState(false);
  const { aspectRatio, crop } = pageState.state;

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

  function renderResult(size: Size): ReactNode {
    return (
      <Reveal accessible role="img" aria-label={t('interactive.cropResult')} style={[styles.result, size]}>
        <CropPicture imageId={page.imageId} crop={crop} size={fitSize(parseAspectRatio(aspectRatio), size)} />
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
      <PageActions>
        <ActionButton
          icon={isResultShown ? 'crop' : 'eye'}
          label={t(isResultShown ? 'interactive.showFrame' : 'interactive.showResult')}
          onPress={() => setIsResultShown(!isResultShown)}
        />
        <ResetButton isChanged={pageState.isChanged} onReset={pageState.resetState} />
        <KeepButton
          lesson={lesson}
          aspectRatio={parseAspectRatio(aspectRatio)}
          renderPictures={(size) => [<CropPicture key={page.id} imageId={page.imageId} crop={crop} size={size} />]}
        />
      </PageActions>
    </InteractiveLayout>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'center', justifyContent: 'center' } });
