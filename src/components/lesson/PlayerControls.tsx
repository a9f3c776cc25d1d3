import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';

interface PlayerControlsProps extends PropsWithChildren {
  stepIndex: number;
  stepCount: number;
  /** On a tablet in landscape, a step with media has its text, and so its buttons, in the side pane. */
  hasMedia: boolean;
  canContinue: boolean;
  canFinish: boolean;
  onChangeStep(stepIndex: number): void;
  onFinish(): void;
}

/** The player's pinned buttons, with `children` above them. */
export function PlayerControls({
  stepIndex,
  stepCount,
  hasMedia,
  canContinue,
  canFinish,
  onChangeStep,
  onFinish,
  children,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isLastStep = stepIndex === stepCount - 1;
  return (
    <Footer isInSidePane={isWide && hasMedia}>
      {children}
      <View style={styles.row}>
        {stepIndex > 0 && (
          <IconButton
            variant="tonal"
            icon="chevron-left"
            label={t('lesson.previousStep')}
            onPress={() => onChangeStep(stepIndex - 1)}
          />
        )}
        {canFinish && !isLastStep && <Button variant="tonal" label={t('lesson.finish')} onPress={onFinish} />}
        <Button
          label={t(isLastStep ? 'lesson.finish' : 'lesson.continue')}
          disabled={isLastStep ? !canFinish : !canContinue}
          onPress={isLastStep ? onFinish : () => onChangeStep(stepIndex + 1)}
          style={styles.primary}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  primary: { flexGrow: 1 },
});
