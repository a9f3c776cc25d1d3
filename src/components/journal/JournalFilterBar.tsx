import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import type { EntryFilter } from '@/lib/journal/entryRepository';

import { Chip, ChipGroup } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface JournalFilterBarProps {
  filter: EntryFilter;
  onChange(changes: EntryFilter): void;
  onClearTag(): void;
}

export function JournalFilterBar({ filter, onChange, onClearTag }: JournalFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { isFavouritesOnly = false, isOldestFirst = false, tags } = filter;
  const sortLabel = t(isOldestFirst ? 'journal.oldestFirst' : 'journal.newestFirst');
  return (
    <View>
      <ChipGroup>
        {[false, true].map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={t(value ? 'journal.favourites' : 'common.all')}
            aria-checked={value === isFavouritesOnly}
            isSelected={value === isFavouritesOnly}
            onPress={() => onChange({ isFavouritesOnly: value })}
          />
        ))}
        <Touchable
          label={sortLabel}
          accessibilityHint={t('journal.sortHint')}
          onPress={() => onChange({ isOldestFirst: !isOldestFirst })}
          style={styles.sort}
        >
          <Text variant="caption">{sortLabel}</Text>
          <Icon name={isOldestFirst ? 'chevron-up' : 'chevron-down'} size={14} color="textSecondary" />
        </Touchable>
      </ChipGroup>
      <ChipGroup>
        {tags?.map((tag) => (
          <Chip
            key={tag}
            isSelected
            label={t('journal.clearTagFilter', { tag })}
            text={tag}
            trailingIcon="x"
            onPress={onClearTag}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  sort: {
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
