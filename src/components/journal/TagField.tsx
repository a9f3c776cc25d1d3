import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentTags } from '@/hooks/useJournal';
import { useLearnedTermNames } from '@/hooks/useLearning';
import {
  acceptTagSuggestion,
  confirmTagInput,
  findTagError,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  suggestTags,
  type TagState,
} from '@/lib/journal/tags';

import { Chip, ChipGroup } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const ERROR_LIMITS = { tooManyTags: MAX_TAG_COUNT, tagTooLong: MAX_TAG_LENGTH };

export function TagField({
  state,
  onChange,
}: {
  state: TagState;
  onChange(changes: Partial<TagState>): void;
}): ReactNode {
  const { t } = useTranslation();
  const suggestions = [
    ...new Set([...suggestTags(useRecentTags(), state), ...suggestTags(useLearnedTermNames(), state)]),
  ];
  const error = findTagError(state);
  // The field is uncontrolled, so confirming its text remounts it.
  const [fieldKey, setFieldKey] = useState(0);

  function confirmTags(confirmedState: TagState): void {
    onChange(confirmedState);
    if (state.tagInput !== '') setFieldKey(fieldKey + 1);
  }

  return (
    <Section title={t('journal.tags')}>
      {state.tags.length > 0 && (
        <ChipGroup>
          {state.tags.map((tag) => (
            <Chip
              key={tag}
              isSelected
              label={t('journal.removeTag', { tag })}
              text={tag}
              trailingIcon="x"
              onPress={() => onChange({ tags: state.tags.filter((otherTag) => otherTag !== tag) })}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        key={fieldKey}
        variant="bodySmall"
        label={t('journal.addTags')}
        placeholder={t('journal.tagsPlaceholder')}
        defaultValue={state.tagInput}
        autoFocus={fieldKey > 0}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={(tagInput) => onChange({ tagInput })}
        onSubmitEditing={() => error === null && confirmTags(confirmTagInput(state))}
      />
      {error && (
        <Text role="alert" variant="caption" color="destructive">
          {t(`journal.${error}`, { limit: ERROR_LIMITS[error] })}
        </Text>
      )}
      <ChipGroup>
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={t('journal.addTag', { tag })}
            text={tag}
            trailingIcon="plus"
            onPress={() => confirmTags(acceptTagSuggestion(state, tag))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
