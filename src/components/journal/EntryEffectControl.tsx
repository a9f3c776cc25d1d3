import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { Chip } from '../ui/Chip';
import { Reveal } from '../ui/Reveal';
import { ScrollTarget } from '../ui/ScrollTarget';
import { EffectSwitcher, type EffectSwitcherProps } from './EffectSwitcher';

/** The Change effect chip, which expands to an EffectSwitcher. */
export function EntryEffectControl(props: EffectSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={{ gap: spacing.gutter }}>
      <Chip
        label={t('journal.changeEffect')}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={{ alignSelf: isWide ? 'flex-start' : 'center' }}
      />
      {isExpanded && (
        <ScrollTarget isActive>
          <Reveal offsetY={-spacing.sm}>
            <EffectSwitcher {...props} />
          </Reveal>
        </ScrollTarget>
      )}
    </View>
  );
}
