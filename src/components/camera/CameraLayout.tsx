import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { EFFECTS, type Effect } from '@/lib/journal/effects';
import { STAMP_ASPECT_RATIOS, type StampFormat } from '@/lib/journal/stampFormat';
import { fitStampWidth } from '@/lib/media/stampGeometry';
import type { StoredPhoto } from '@/lib/media/storedPhoto';

import { EffectSwitcher } from '../journal/EffectSwitcher';
import { FormatSelector } from '../journal/FormatSelector';
import { ChipSelector } from '../ui/ChipSelector';
import { Text } from '../ui/Text';

interface CameraLayoutProps extends PropsWithChildren {
  format: StampFormat;
  hint?: string;
  effect: Effect;
  /** The photo that the effect thumbnails show. */
  photo?: StoredPhoto;
  onChangeEffect(effect: Effect): void;
  onChangeFormat(format: StampFormat): void;
  renderStamp(width: number): ReactNode;
}

export const ACTION_ROW_HEIGHT = 76;
/** In a shorter window, chips replace the effect thumbnails to leave room for the stamp. */
const MIN_HEIGHT_FOR_THUMBNAILS = 600;

/** The viewfinder and the review share it, so that the stamp stays in position at capture. `children` are the actions. */
export function CameraLayout({
  format,
  hint,
  effect,
  photo,
  onChangeEffect,
  onChangeFormat,
  renderStamp,
  children,
}: CameraLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { isWide, textWidth, height } = useLayout();
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const stampWidth = fitStampWidth(STAMP_ASPECT_RATIOS[format], stageSize ?? { width: textWidth, height });
  const formatSelector = <FormatSelector format={format} onChange={onChangeFormat} />;
  return (
    <View style={[styles.container, isWide && styles.wideContainer]}>
      {!isWide && formatSelector}
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setStageSize(layout)}
        style={[styles.stage, !stageSize && styles.unmeasured]}
      >
        <View style={styles.stamp}>{renderStamp(stampWidth)}</View>
      </View>
      <View style={[styles.controls, isWide && styles.wideControls]}>
        {isWide && formatSelector}
        {/* A no-break space keeps the line's height, so that a hint does not resize the frame. */}
        <Text variant="caption" align="center" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {hint ?? '\u00A0'}
        </Text>
        {height >= MIN_HEIGHT_FOR_THUMBNAILS ? (
          <EffectSwitcher photo={photo} effect={effect} onChange={onChangeEffect} />
        ) : (
          <ChipSelector
            options={EFFECTS.map((value) => ({ value, label: t(`camera.${value}`) }))}
            value={effect}
            onChange={onChangeEffect}
          />
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  wideContainer: { flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.lg, paddingBottom: spacing.lg },
  stage: { flex: 1 },
  unmeasured: { opacity: 0 },
  stamp: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  controls: { width: '100%', maxWidth: sizes.maxActionWidth, alignSelf: 'center', gap: spacing.sm },
  wideControls: { gap: spacing.lg },
  actions: {
    minHeight: ACTION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.sm,
  },
});
