import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { useAddDraftImages, useWorkText } from '@/hooks/useWorks';
import { WORK_LIMITS, type Work } from '@/lib/works/work';

import { PageBody } from '../lesson/PageBody';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SplitLayout } from '../ui/SplitLayout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { DraftImageGrid } from './DraftImageGrid';
import { formatWorkStatus } from './formatWorkStatus';
import type { WorkScreenProps } from './WorkLoader';

interface WorkDraftFormProps extends WorkScreenProps {
  isSaving: boolean;
  onSave(editedWork: Work): void;
  onExport(editedWork: Work): void;
}

export function WorkDraftForm({ lesson, work, isSaving, onSave, onExport }: WorkDraftFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mainPaneSize, textWidth, isWide } = useLayout();
  const text = useWorkText(lesson, work);
  const { mutate: addImages, isPending: isAddingImages } = useAddDraftImages(lesson);
  const editedWork = { ...work, title: text.value.title, draft: { ...work.draft, caption: text.value.caption } };

  async function runAfterFlush(action: (editedWork: Work) => void): Promise<void> {
    if (await text.flushChanges()) action(editedWork);
  }

  const maxGridSize = isWide ? mainPaneSize : { width: textWidth, height: Infinity };
  const imageGrid = (
    <DraftImageGrid
      lesson={lesson}
      work={work}
      maxSize={maxGridSize}
      isAddingImages={isAddingImages}
      onAddImages={addImages}
    />
  );
  return (
    <Screen>
      <ScreenHeader>
        <IconButton
          icon="clock"
          label={t('works.history')}
          onPress={() => runAfterFlush(() => router.navigate(`/work/${lesson.id}/history`))}
        />
        <IconButton
          icon="share"
          label={t('works.export')}
          disabled={isAddingImages || (!work.currentVersion && work.draft.images.length === 0)}
          onPress={() => runAfterFlush(onExport)}
        />
      </ScreenHeader>
      <SplitLayout mainPane={<View style={{ flex: 1 }}>{imageGrid}</View>}>
        <ScrollContent>
          <View>
            <Text role="heading" variant="overline">
              {formatWorkStatus(editedWork, t)}
            </Text>
            <TextField
              isBorderless
              multiline
              scrollEnabled={false}
              variant="title"
              label={t('works.titleLabel')}
              placeholder={lesson.title[language]}
              defaultValue={text.value.title}
              lengthLimit={WORK_LIMITS.titleLength}
              maxFontSizeMultiplier={1.4}
              enterKeyHint="done"
              submitBehavior="blurAndSubmit"
              onChangeText={(title) => text.updateValue({ title: title.replace(/[\r\n]+/g, ' ') })}
            />
          </View>
          {!isWide && imageGrid}
          <Section title={t('works.captionLabel')}>
            <TextField
              multiline
              label={t('works.captionLabel')}
              placeholder={t('works.captionPlaceholder')}
              defaultValue={text.value.caption}
              lengthLimit={WORK_LIMITS.captionLength}
              onChangeText={(caption) => text.updateValue({ caption })}
            />
          </Section>
          {lesson.exercise.kind === 'work' && (
            <Section title={lesson.exercise.title[language]}>
              <PageBody variant="note" body={lesson.exercise.instructions} terms={lesson.terms} />
            </Section>
          )}
        </ScrollContent>
        <Footer>
          <SaveErrorBanner autosave={text} />
          <Button
            label={t('works.saveVersion')}
            disabled={isAddingImages}
            isLoading={isSaving}
            onPress={() => runAfterFlush(onSave)}
          />
        </Footer>
      </SplitLayout>
    </Screen>
  );
}
