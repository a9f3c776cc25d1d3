import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import type { JournalEntry } from '@/lib/journal/journalEntry';
import { STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';
import { fitStampWidth } from '@/lib/media/stampGeometry';

import { PhotoViewer } from '../media/PhotoViewer';
import { LoadingView } from '../ui/QueryView';
import { Touchable } from '../ui/Touchable';
import { EntryStamp } from './EntryStamp';

interface EntryPictureProps {
  entry: JournalEntry;
  maxSize: Size;
  isRendering: boolean;
}

/** A saved entry's stamp, which opens full screen. */
export function EntryPicture({ entry, maxSize, isRendering }: EntryPictureProps): ReactNode {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('journal.stamp')}
        accessibilityHint={t('common.viewFullScreen')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.stamp}
      >
        <EntryStamp entry={entry} width={fitStampWidth(STAMP_ASPECT_RATIOS[entry.format], maxSize)} />
        {isRendering && (
          <View style={StyleSheet.absoluteFill}>
            <LoadingView />
          </View>
        )}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photo={entry.rendered} label={t('journal.stamp')} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stamp: { alignSelf: 'center', marginTop: spacing.xs } });
