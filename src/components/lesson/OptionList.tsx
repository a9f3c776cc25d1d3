import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { LessonEditor } from '@/hooks/useProgress';
import type { Question } from '@/lib/catalogue/schemas/question';
import { getSelectedOptionIds, selectOption } from '@/lib/progress/lessonRecord';

import { ChoiceCard } from '../ui/ChoiceCard';
import { Reveal } from '../ui/Reveal';
import { ScrollTarget } from '../ui/ScrollTarget';
import { Text } from '../ui/Text';

export function OptionList({ question, editor }: { question: Question; editor: LessonEditor }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { answers } = editor.value;
  const selectedIds = getSelectedOptionIds(answers, question);
  const [lastPressedId, setLastPressedId] = useState<string | null>(null);

  function chooseOption(optionId: string): void {
    setLastPressedId(optionId);
    editor.updateValue({ answers: selectOption(answers, question, optionId) });
  }

  return (
    <View role={question.multi ? 'group' : 'radiogroup'} style={{ gap: spacing.sm }}>
      {question.options.map(({ id, label, note }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <ScrollTarget key={id} isActive={id === lastPressedId}>
            <ChoiceCard
              role={question.multi ? 'checkbox' : 'radio'}
              label={label[language]}
              accessibilityHint={isSelected ? `${t('lesson.othersNotice')} ${note[language]}` : undefined}
              isSelected={isSelected}
              onPress={() => chooseOption(id)}
            >
              {isSelected && (
                <Reveal style={{ gap: spacing.xs }}>
                  <Text variant="overline">{t('lesson.othersNotice')}</Text>
                  <Text variant="note">{note[language]}</Text>
                </Reveal>
              )}
            </ChoiceCard>
          </ScrollTarget>
        );
      })}
    </View>
  );
}
