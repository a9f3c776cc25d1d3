import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colorsByScheme, sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { ColorSchemeContext } from '@/hooks/useTheme';
import type { AxisSummary } from '@/lib/learning/preferences';

import { StampFan } from '../ui/StampFan';
import { Text } from '../ui/Text';
import { formatTendency } from './formatTendency';
import { ReflectionQuote } from './ReflectionQuote';

/** The image that is shared. It is light in either colour scheme. */
export function PreferenceShareCard({ summary, ref }: { summary: AxisSummary; ref: Ref<View> }): ReactNode {
  const { t } = useTranslation();
  const width = Math.min(useLayout().textWidth, sizes.maxActionWidth);
  return (
    <ColorSchemeContext value="light">
      <View ref={ref} collapsable={false} style={[styles.card, { width }]}>
        <StampFan imageIds={summary.imageIds} stampWidth={width * 0.29} />
        <View style={styles.text}>
          <Text variant="overline" align="center">
            {t(`axisNames.${summary.axis}`)}
          </Text>
          <Text role="heading" variant="heading" align="center">
            {formatTendency(summary, t)}
          </Text>
          {summary.quotedLesson && <ReflectionQuote record={summary.quotedLesson.record} align="center" />}
        </View>
        <Text variant="overline" align="center">
          {t('common.appName')}
        </Text>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    backgroundColor: colorsByScheme.light.background,
  },
  text: { gap: spacing.sm },
});
