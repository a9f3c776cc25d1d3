import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { DraftChanges, JournalDraft } from '@/lib/journal/journalEntry';
import { getCenteredFraming, STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';
import { fitStampWidth } from '@/lib/media/stampGeometry';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DraftStamp } from './DraftStamp';
import { FormatSelector } from './FormatSelector';

interface FramingSheetProps {
  draft: JournalDraft;
  onChange(changes: DraftChanges): void;
  onClose(): void;
}

/** Leaves room for the sheet's title, formats, hint and button. */
const RESERVED_HEIGHT = 300;

export function FramingSheet({ draft, onChange, onClose }: FramingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { textWidth, height } = useLayout();
  const stageWidth = Math.min(textWidth - spacing.md, sizes.maxActionWidth);
  const stageSize = {
    width: stageWidth,
    height: Math.min(height - RESERVED_HEIGHT, stageWidth / STAMP_ASPECT_RATIOS.portrait),
  };
  return (
    <Sheet
      title={t('journal.reframe')}
      buttons={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <FormatSelector
        format={draft.format}
        onChange={(format) => onChange(getCenteredFraming(draft.original, format))}
      />
      <View style={{ height: stageSize.height, alignItems: 'center', justifyContent: 'center' }}>
        <DraftStamp
          key={draft.format}
          draft={draft}
          width={fitStampWidth(STAMP_ASPECT_RATIOS[draft.format], stageSize)}
          onChangeCrop={(crop) => onChange({ crop })}
        />
      </View>
      <Text variant="caption" align="center">
        {t('camera.framingHint')}
      </Text>
    </Sheet>
  );
}
