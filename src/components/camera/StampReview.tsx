import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { durations, spacing } from '@/design/tokens';
import { useDiscardDraft, useUpdateDraft } from '@/hooks/useJournalDrafts';
import type { JournalDraft } from '@/lib/journal/journalEntry';
import { getCenteredFraming } from '@/lib/journal/stampFormat';

import { DraftStamp } from '../journal/DraftStamp';
import { EffectSwitcher } from '../journal/EffectSwitcher';
import { Button } from '../ui/Button';
import { CameraLayout } from './CameraLayout';

const LIFT = { scale: 0.05, rotationDegrees: -2.5, offsetY: -spacing.gutter };

/** The stamp just taken. It lifts out of the frame, then settles to be reframed. */
export function StampReview({ draft, onSave }: { draft: JournalDraft; onSave(): void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateDraft } = useUpdateDraft(draft.id);
  const { mutate: discardDraft, isPending: isDiscarding } = useDiscardDraft();
  const liftProgress = useSharedValue(0);
  useEffect(() => {
    liftProgress.set(
      withSequence(
        withTiming(1, { duration: durations.transition, easing: Easing.out(Easing.cubic) }),
        withTiming(0, { duration: 2 * durations.transition, easing: Easing.inOut(Easing.cubic) }),
      ),
    );
  }, [liftProgress]);
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: LIFT.offsetY * liftProgress.get() },
      { rotate: `${LIFT.rotationDegrees * liftProgress.get()}deg` },
      { scale: 1 + LIFT.scale * liftProgress.get() },
    ],
  }));

  return (
    <CameraLayout
      format={draft.format}
      hint={t('camera.framingHint')}
      effectSwitcher={
        <EffectSwitcher photo={draft.original} effect={draft.effect} onChange={(effect) => updateDraft({ effect })} />
      }
      onChangeFormat={(format) => updateDraft(getCenteredFraming(draft.original, format))}
      renderStamp={(width) => (
        <Animated.View style={liftStyle}>
          <DraftStamp key={draft.format} draft={draft} width={width} onChangeCrop={(crop) => updateDraft({ crop })} />
        </Animated.View>
      )}
    >
      <Button variant="tonal" label={t('camera.retake')} onPress={() => discardDraft(draft)} style={styles.retake} />
      <Button label={t('camera.saveToJournal')} disabled={isDiscarding} onPress={onSave} style={styles.save} />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({ retake: { flexGrow: 1 }, save: { flexGrow: 2, flexShrink: 1 } });
