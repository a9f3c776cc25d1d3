import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { JournalEntry } from '@/lib/journal/journalEntry';
import { formatLocalDate } from '@/lib/journal/localDate';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { Chip, ChipGroup } from '../ui/Chip';
import { ContentThumbnail } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** A saved entry's date, note, tags and the link to its case. */
export function EntryText({ entry }: { entry: JournalEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const sourceCase = entry.sourceCaseId === null ? null : catalogue.findCase(entry.sourceCaseId);
  return (
    <View style={{ gap: spacing.sm }}>
      <Text role="heading" variant="overline">
        {joinDetails(
          formatLocalDate(entry.localDate, language, 'full'),
          entry.effect !== 'original' && t(`camera.${entry.effect}`),
        )}
      </Text>
      {entry.note !== '' && (
        <Text selectable variant="body">
          {entry.note}
        </Text>
      )}
      <ChipGroup>
        {entry.tags.map((tag) => (
          <Chip
            key={tag}
            label={t('journal.filterByTag', { tag })}
            text={tag}
            onPress={() => router.dismissTo({ pathname: '/journal', params: { tag } })}
          />
        ))}
      </ChipGroup>
      {sourceCase && (
        <ListRow
          caption={t('journal.fromCase')}
          title={sourceCase.title[language]}
          leading={<ContentThumbnail imageId={sourceCase.imageId} />}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          hasDivider={false}
          onPress={() => router.navigate(`/case/${sourceCase.id}`)}
        />
      )}
    </View>
  );
}
