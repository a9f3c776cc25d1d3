import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { LessonEditor } from '@/hooks/useProgress';
import type { Lesson, Reflection } from '@/lib/catalogue/schemas/lesson';
import { MAX_REFLECTION_LENGTH } from '@/lib/progress/lessonRecord';

import { Chip, ChipGroup } from '../ui/Chip';
import { Section } from '../ui/Section';
import { TextField, type TextFieldHandle } from '../ui/TextField';

export interface ReflectionFieldProps {
  lesson: Lesson;
  reflection: Reflection;
  editor: LessonEditor;
}

/** The reflection's text field, with the day's terms and sentence starters as chips that insert text. */
export function ReflectionField({ lesson, reflection, editor }: ReflectionFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const fieldRef = useRef<TextFieldHandle>(null);
  const phraseGroups = [
    { title: t('lesson.todaysWords'), phrases: lesson.terms.map((term) => term.name[language]) },
    { title: t('lesson.sentenceStarters'), phrases: reflection.sentenceStarters.map((starter) => starter[language]) },
  ];
  return (
    <>
      <TextField
        ref={fieldRef}
        multiline
        label={t('lesson.reflectionLabel')}
        placeholder={t('lesson.reflectionPlaceholder')}
        defaultValue={editor.value.reflection ?? ''}
        lengthLimit={MAX_REFLECTION_LENGTH}
        onChangeText={(text) => editor.updateValue({ reflection: text.trim() === '' ? null : text })}
      />
      {phraseGroups.map(({ title, phrases }) => (
        <Section key={title} title={title}>
          <ChipGroup>
            {phrases.map((phrase) => (
              <Chip
                key={phrase}
                label={phrase}
                accessibilityHint={t('lesson.insertHint')}
                onPress={() => fieldRef.current?.insertText(phrase)}
              />
            ))}
          </ChipGroup>
        </Section>
      ))}
    </>
  );
}
