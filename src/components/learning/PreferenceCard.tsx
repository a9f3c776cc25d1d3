import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { AxisSummary } from '@/lib/learning/preferences';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ChosenImagesCard } from './ChosenImagesCard';
import { formatTendency } from './formatTendency';
import { ReflectionQuote } from './ReflectionQuote';

export function PreferenceCard({ summary }: { summary: AxisSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { axis, tendency, imageIds, quotedLesson } = summary;
  const axisName = t(`axisNames.${axis}`);
  return (
    <ChosenImagesCard overline={axisName} title={formatTendency(summary, t)} imageIds={imageIds}>
      {quotedLesson && (
        <View style={styles.quote}>
          <ReflectionQuote record={quotedLesson.record} />
          <Text variant="caption">
            {t('learning.quoteSource', { day: quotedLesson.lesson.day, course: quotedLesson.course.title[language] })}
          </Text>
        </View>
      )}
      {tendency !== null && (
        <IconButton
          icon="share"
          label={t('learning.sharePreference', { axis: axisName })}
          onPress={() => router.navigate(`/preference/${axis}`)}
          style={styles.share}
        />
      )}
    </ChosenImagesCard>
  );
}

const styles = StyleSheet.create({
  quote: { gap: spacing.xs },
  share: { position: 'absolute', top: 0, right: spacing.xs },
});
