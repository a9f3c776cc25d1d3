import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/design/tokens';
import type { JournalDraft } from '@/lib/journal/journalEntry';

import { StoredImage } from '../media/StoredImage';
import { useSurfaceStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Stamp } from '../ui/Stamp';

const STAMP_WIDTH = 40;

/** Offers the first of `drafts` in the editor. It renders nothing if there is none. */
export function DraftBanner({ drafts }: { drafts: readonly JournalDraft[] }): ReactNode {
  const { t } = useTranslation();
  const surfaceStyle = useSurfaceStyle();
  if (drafts.length === 0) return null;
  const [{ id, original }] = drafts;
  return (
    <ListRow
      title={t('journal.unfinishedStamp', { count: drafts.length })}
      description={t('journal.continueDraft')}
      leading={
        <Stamp width={STAMP_WIDTH} aspectRatio={1}>
          <StoredImage path={original.thumbnailPath} />
        </Stamp>
      }
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      hasDivider={false}
      onPress={() => router.navigate(`/entry/${id}/edit`)}
      style={[surfaceStyle, styles.row]}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.gutter } });
