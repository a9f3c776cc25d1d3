import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useJournalEntries } from '@/hooks/useJournal';
import { useLanguage } from '@/hooks/useLanguage';
import { useAllLessonPhotos } from '@/hooks/useLessonPhotos';
import { formatLocalDate } from '@/lib/journal/localDate';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { PhotoChooser, type StoredPhotoSelectionProps } from './PhotoChooser';

export function JournalPhotoChooser(props: StoredPhotoSelectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: entries, error, refetch, loadNextPage } = useJournalEntries({});
  const options = entries?.map(({ id, note, localDate, rendered }) => ({
    id,
    label: joinDetails(note, formatLocalDate(localDate, language, 'full')),
    photo: rendered,
    journalEntryId: id,
  }));
  return (
    <PhotoChooser
      {...props}
      title={t('media.fromJournal')}
      emptyMessage={t('media.noJournalPhotos')}
      query={{ data: options, error, refetch }}
      onEndReached={loadNextPage}
    />
  );
}

export function LessonPhotoChooser(props: StoredPhotoSelectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const { data: photos, error, refetch } = useAllLessonPhotos();
  const options = photos?.map((photo, index) => ({
    id: photo.id,
    label: joinDetails(
      t('media.photoNumber', { number: index + 1 }),
      catalogue.findLesson(photo.lessonId)?.title[language],
    ),
    photo,
    journalEntryId: photo.journalEntryId,
  }));
  return (
    <PhotoChooser
      {...props}
      title={t('media.fromLessons')}
      emptyMessage={t('media.noLessonPhotos')}
      query={{ data: options, error, refetch }}
    />
  );
}
