import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { usePageState } from '@/hooks/usePageState';
import { applyTypographyValues, getControlValue, parseTypographyValues } from '@/lib/interactive/typographyEditor';
import { replaceAtIndex } from '@/lib/replaceAtIndex';

import { CanvasFrame } from './CanvasFrame';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { KeepButton } from './KeepButton';
import { HoldButton, PageActions, ResetButton } from './PageActions';
import { TypographyField } from './TypographyField';
import { TypographyPicture } from './TypographyPicture';

const MAX_SINGLE_COLUMN_CONTROL_COUNT = 3;

export function TypographyEditor({ lesson, page, editor }: InteractivePageProps<'typography_editor'>): ReactNode {
  const { t } = useTranslation();
  const pageState = usePageState(editor, page.id, (storedState) => parseTypographyValues(page, storedState));
  const [isComparing, setIsComparing] = useState(false);
  const aspectRatio = page.canvas.width / page.canvas.height;
  const blocks = applyTypographyValues(page, pageState.state);
  const hasTwoColumns = page.controls.length > MAX_SINGLE_COLUMN_CONTROL_COUNT;
  return (
    <InteractiveLayout
      lesson={lesson}
      page={page}
      aspectRatio={aspectRatio}
      renderCanvas={(size) => (
        <CanvasFrame accessible>
          <TypographyPicture page={page} blocks={isComparing ? page.blocks : blocks} size={size} />
        </CanvasFrame>
      )}
    >
      <View style={styles.fields}>
        {page.controls.map((control, index) => (
          <View key={index} style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}>
            <TypographyField
              control={control}
              value={getControlValue(blocks, control)}
              isNarrow={hasTwoColumns}
              onChange={(value) => pageState.previewState(replaceAtIndex(pageState.state, index, value))}
              onChangeEnd={(value) => pageState.saveState(replaceAtIndex(pageState.state, index, value))}
            />
          </View>
        ))}
      </View>
      <PageActions>
        <HoldButton label={t('interactive.holdToCompare')} isHeld={isComparing} onChange={setIsComparing} />
        <ResetButton isChanged={pageState.isChanged} onReset={pageState.resetState} />
        <KeepButton
          lesson={lesson}
          aspectRatio={aspectRatio}
          renderPictures={(size) => [<TypographyPicture key={page.id} page={page} blocks={blocks} size={size} />]}
        />
      </PageActions>
    </InteractiveLayout>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
