import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { DraftChanges, JournalDraft } from '@/lib/journal/journalEntry';
import { STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';
import { fitStampWidth } from '@/lib/media/stampGeometry';

import { IconButton } from '../ui/IconButton';
import { DraftStamp } from './DraftStamp';
import { EffectSwitcher } from './EffectSwitcher';
import { FavouriteToggle } from './FavouriteToggle';
import { FramingSheet } from './FramingSheet';

/** The share of the window's height that the stamp may take, above the fields and beside them. */
const STAMP_HEIGHT_FRACTIONS = { column: 0.27, mainPane: 0.68 };

/** The editor's stamp, with its framing, favourite and effect controls. */
export function DraftPhotoFields({
  draft,
  onChange,
}: {
  draft: JournalDraft;
  onChange(changes: DraftChanges): void;
}): ReactNode {
  const { t } = useTranslation();
  const { textWidth, height, isWide, mainPaneSize } = useLayout();
  const [isReframing, setIsReframing] = useState(false);
  const stampWidth = fitStampWidth(STAMP_ASPECT_RATIOS[draft.format], {
    width: (isWide ? mainPaneSize.width : textWidth) - 2 * (sizes.touchTarget + spacing.md),
    height: height * STAMP_HEIGHT_FRACTIONS[isWide ? 'mainPane' : 'column'],
  });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton variant="round" icon="crop" label={t('journal.reframe')} onPress={() => setIsReframing(true)} />
        <DraftStamp key={draft.format} draft={draft} width={stampWidth} />
        <FavouriteToggle
          hasBackground
          isFavourite={draft.favourite}
          onChange={(favourite) => onChange({ favourite })}
        />
      </View>
      <EffectSwitcher photo={draft.original} effect={draft.effect} onChange={(effect) => onChange({ effect })} />
      {isReframing && <FramingSheet draft={draft} onChange={onChange} onClose={() => setIsReframing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
});
