import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';

import { Button } from '../ui/Button';

/** A compact tonal button for the PageActions row. */
export function ActionButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button variant="tonal" style={styles.button} {...props} />;
}

interface HoldButtonProps {
  label: string;
  isHeld: boolean;
  onChange(isHeld: boolean): void;
}

/** Active while pressed. A screen reader's activation toggles it instead. */
export function HoldButton({ label, isHeld, onChange }: HoldButtonProps): ReactNode {
  return (
    <ActionButton
      icon="eye"
      label={label}
      aria-selected={isHeld}
      onPressIn={() => onChange(true)}
      onPressOut={() => onChange(false)}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={() => onChange(!isHeld)}
      onAccessibilityTap={() => onChange(!isHeld)}
    />
  );
}

export function ResetButton({ isChanged, onReset }: { isChanged: boolean; onReset(): void }): ReactNode {
  const { t } = useTranslation();
  return <ActionButton label={t('interactive.reset')} disabled={!isChanged} onPress={onReset} />;
}

/** The last row of an interactive page. */
export function PageActions({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
});
