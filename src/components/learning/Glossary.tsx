import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { listLearnedTerms, searchLearnedTerms } from '@/lib/learning/glossary';
import type { RecordedLesson } from '@/lib/learning/recordedLessons';

import { ColumnList } from '../ui/ColumnList';
import { ContentThumbnail } from '../ui/ContentThumbnail';
import { ListRow } from '../ui/ListRow';
import { MessageView } from '../ui/MessageView';
import { SearchField } from '../ui/SearchField';
import { EmptySection } from './EmptySection';

export function Glossary({ recordedLessons }: { recordedLessons: RecordedLesson[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const learnedTerms = listLearnedTerms(recordedLessons);
  const hasTerms = learnedTerms.length > 0;
  return (
    <ColumnList
      items={searchLearnedTerms(learnedTerms, query)}
      getKey={({ term }) => term.id}
      header={hasTerms && <SearchField label={t('learning.searchWords')} onChangeQuery={setQuery} />}
      emptyState={
        hasTerms ? (
          <MessageView icon="search" title={t('learning.noWordsTitle')} message={t('learning.noWordsMessage')} />
        ) : (
          <EmptySection sectionName="glossary" />
        )
      }
      renderItem={({ term }) => (
        <ListRow
          title={term.name[language]}
          description={term.definition[language]}
          leading={<ContentThumbnail imageId={term.imageId} />}
          style={{ flexGrow: 1 }}
          onPress={() => router.navigate(`/term/${term.id}`)}
        />
      )}
    />
  );
}
