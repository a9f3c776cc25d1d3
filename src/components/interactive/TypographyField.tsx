import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { TYPOGRAPHY_CHOICES } from '@/lib/catalogue/schemas/typographyEditorPage';
import type { TypographyControl, TypographyValue } from '@/lib/interactive/typographyEditor';

import type { IconName } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import type { ControlHandlers } from './useControlValues';

interface TypographyFieldProps {
  control: TypographyControl;
  index: number;
  value: TypographyValue;
  /** Puts the label of a segmented control above it instead of beside it. */
  isNarrow: boolean;
  handlers: ControlHandlers<TypographyValue>;
}

const CHOICE_ICONS: Partial<Record<string, IconName>> = {
  left: 'align-left',
  center: 'align-center',
  right: 'align-right',
};

/** A slider for a numeric property, or a segmented control for the others. */
export function TypographyField({ control, index, value, isNarrow, handlers }: TypographyFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = control.label[useLanguage()];

  function previewValue(newValue: TypographyValue): void {
    handlers.onChange(index, newValue);
  }

  function saveValue(newValue: TypographyValue): void {
    handlers.onChangeEnd(index, newValue);
  }

  if ('min' in control) {
    const { min, max } = control;
    return (
      <Slider label={label} value={Number(value)} min={min} max={max} onChange={previewValue} onChangeEnd={saveValue} />
    );
  }
  const options = TYPOGRAPHY_CHOICES[control.property].map((choice) => ({
    value: choice,
    label: t(`interactive.${choice}`),
    icon: CHOICE_ICONS[choice],
  }));
  return (
    <View style={!isNarrow && styles.row}>
      <Text aria-hidden variant="caption" style={!isNarrow && styles.label}>
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={saveValue}
        style={!isNarrow && styles.segments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 2 },
  segments: { flex: 3 },
});
