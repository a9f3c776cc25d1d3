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

const STAGE_HEIGHT_FRACTION = 0.45;

export function FramingSheet({ draft, onChange, onClose }: FramingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { textWidth, height } = useLayout();
  const stageSize = {
    width: Math.min(textWidth - spacing.md, sizes.maxActionWidth),
    height: height * STAGE_HEIGHT_FRACTION,
  };
  return (
    <Sheet title={t('journal.reframe')} onClose={onClose}>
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
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
