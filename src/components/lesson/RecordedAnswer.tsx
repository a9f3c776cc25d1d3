import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { LessonEditor } from '@/hooks/useProgress';
import type { Question } from '@/lib/catalogue/schemas/question';

import { OptionList } from './OptionList';
import { QuestionImages } from './QuestionImages';
import { RecordSection } from './RecordSection';

export function RecordedAnswer({ question, editor }: { question: Question; editor: LessonEditor }): ReactNode {
  const language = useLanguage();
  const { textWidth } = useLayout();
  return (
    <RecordSection title={question.prompt[language]}>
      <View style={{ alignItems: 'center' }}>
        <QuestionImages question={question} maxSize={{ width: textWidth, height: textWidth * 0.8 }} />
      </View>
      <OptionList question={question} editor={editor} />
    </RecordSection>
  );
}
