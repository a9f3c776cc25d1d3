import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
