import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { JournalEntry } from '@/lib/journal/journalEntry';
import { formatRelativeDate } from '@/lib/journal/localDate';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryStamp } from './EntryStamp';
import { HeartIcon } from './HeartIcon';

interface EntryTileProps {
  entry: JournalEntry;
  width: number;
  /** If set, the tile shows the entry's first tag as a control. */
  onSelectTag?(tag: string): void;
}

export function EntryTile({ entry, width, onSelectTag }: EntryTileProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const date = formatRelativeDate(entry.localDate, clock.getCurrentTime(), useLanguage(), t);
  const [tag] = entry.tags;
  return (
    <View style={{ width }}>
      <Touchable
        label={joinDetails(entry.note || t('journal.stamp'), date, entry.favourite && t('journal.isFavourite'))}
        onPress={() => router.navigate(`/entry/${entry.id}`)}
        style={styles.summary}
      >
        <EntryStamp isThumbnail entry={entry} width={width} />
        {entry.note !== '' && (
          <Text variant="note" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
      </Touchable>
      <View style={styles.details}>
        <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.4}>
          {date}
        </Text>
        {tag && onSelectTag && (
          <Touchable
            label={t('journal.filterByTag', { tag })}
            hitSlop={spacing.md}
            onPress={() => onSelectTag(tag)}
            style={styles.tag}
          >
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>{`· ${tag}`}</Text>
          </Touchable>
        )}
        <View style={styles.heart}>{entry.favourite && <HeartIcon isFilled size={13} color="textSecondary" />}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: 2, paddingBottom: spacing.md },
  tag: { flexShrink: 1 },
  heart: { marginLeft: 'auto' },
});
