import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { transitionTiming } from '@/design/motion';
import { sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import type { LocalizedText } from '@/lib/catalogue/schemas/primitives';

import { PageBody } from '../lesson/PageBody';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function CaseBreakdown({ breakdown }: { breakdown: LocalizedText }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const progress = useDerivedValue(() => withTiming(isExpanded ? 1 : 0, transitionTiming));
  const clipStyle = useAnimatedStyle(() => ({ height: progress.get() * contentHeight, opacity: progress.get() }));
  const chevronStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${progress.get() * 180}deg` }] }));
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <ListRow
        title={t(isExpanded ? 'cases.hideBreakdown' : 'cases.showBreakdown')}
        aria-expanded={isExpanded}
        hasDivider={false}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Animated.View style={chevronStyle}>
            <Icon name="chevron-down" />
          </Animated.View>
        }
      />
      <Animated.View aria-hidden={!isExpanded} style={[styles.clip, clipStyle]}>
        <View onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)} style={styles.content}>
          <PageBody body={breakdown} terms={[]} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderTopWidth: sizes.borderWidth, borderBottomWidth: sizes.borderWidth },
  clip: { overflow: 'hidden' },
  content: { position: 'absolute', left: 0, right: 0, paddingBottom: spacing.md },
});
