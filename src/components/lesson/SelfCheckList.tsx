import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { LessonEditor } from '@/hooks/useProgress';
import type { LocalizedText } from '@/lib/catalogue/schemas/primitives';

import { ChoiceCard } from '../ui/ChoiceCard';

interface SelfCheckListProps {
  items: readonly { id: string; text: LocalizedText }[];
  editor: LessonEditor;
}

export function SelfCheckList({ items, editor }: SelfCheckListProps): ReactNode {
  const language = useLanguage();
  const { selfChecks } = editor.value;

  function setChecked(item: string, checked: boolean): void {
    editor.updateValue({ selfChecks: [...selfChecks.filter((check) => check.item !== item), { item, checked }] });
  }

  return (
    <View style={{ gap: spacing.sm }}>
      {items.map(({ id, text }) => {
        const isChecked = selfChecks.some((check) => check.item === id && check.checked);
        return (
          <ChoiceCard
            key={id}
            role="checkbox"
            label={text[language]}
            isSelected={isChecked}
            onPress={() => setChecked(id, !isChecked)}
          />
        );
      })}
    </View>
  );
}
