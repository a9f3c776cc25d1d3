import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useUpdateEntry } from '@/hooks/useJournal';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import type { JournalEntry } from '@/lib/journal/journalEntry';
import { STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';
import { fitStampWidth } from '@/lib/media/stampGeometry';

import { PhotoViewer } from '../media/PhotoViewer';
import { Chip } from '../ui/Chip';
import { LoadingView } from '../ui/QueryView';
import { Reveal } from '../ui/Reveal';
import { Touchable } from '../ui/Touchable';
import { EffectSwitcher } from './EffectSwitcher';
import { EntryStamp } from './EntryStamp';

/** A saved entry's stamp, which opens full screen, and its Change effect control. */
export function EntryPicture({ entry, maxSize }: { entry: JournalEntry; maxSize: Size }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateEntry(entry.id);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const pendingEffect = update.isPending ? update.variables.effect : undefined;
  return (
    <View style={[styles.column, { width: maxSize.width }]}>
      <Touchable
        label={t('journal.stamp')}
        accessibilityHint={t('common.viewFullScreen')}
        onPress={() => setIsViewerOpen(true)}
      >
        <EntryStamp entry={entry} width={fitStampWidth(STAMP_ASPECT_RATIOS[entry.format], maxSize)} />
        {update.isPending && (
          <View style={StyleSheet.absoluteFill}>
            <LoadingView />
          </View>
        )}
      </Touchable>
      <Chip
        label={t('journal.changeEffect')}
        aria-expanded={isSwitcherOpen}
        trailingIcon={isSwitcherOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsSwitcherOpen(!isSwitcherOpen)}
      />
      {isSwitcherOpen && (
        <Reveal offsetY={-spacing.sm} style={styles.switcher}>
          <EffectSwitcher
            photo={entry.original}
            effect={pendingEffect ?? entry.effect}
            onChange={(effect) => update.mutate({ effect })}
          />
        </Reveal>
      )}
      {isViewerOpen && (
        <PhotoViewer photo={entry.rendered} label={t('journal.stamp')} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.gutter, paddingTop: spacing.xs },
  switcher: { alignSelf: 'stretch' },
});
