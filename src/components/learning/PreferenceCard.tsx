import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { AxisSummary } from '@/lib/learning/preferences';

import { Card } from '../ui/Card';
import { useListColumns } from '../ui/ColumnList';
import { ContentImageRow } from '../ui/ContentImageRow';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { formatTendency } from './formatTendency';

const MAX_IMAGE_COUNT = 6;

export function PreferenceCard({ summary }: { summary: AxisSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const contentWidth = useListColumns().columnWidth - 2 * (spacing.md + sizes.borderWidth);
  const { axis, tendency, imageIds, quotedLesson } = summary;
  const axisName = t(`axisNames.${axis}`);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="overline">{axisName}</Text>
        <Text role="heading" variant={tendency === null ? 'body' : 'heading'}>
          {formatTendency(summary, t)}
        </Text>
      </View>
      <ContentImageRow
        imageIds={imageIds.slice(0, MAX_IMAGE_COUNT)}
        width={contentWidth}
        hasEmptyCells={tendency === null}
      />
      {quotedLesson && (
        <View style={styles.quote}>
          <Text variant="note" numberOfLines={5}>{`“${quotedLesson.record.reflection?.trim()}”`}</Text>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.gutter },
  heading: { gap: spacing.xs, paddingRight: spacing.xl },
  quote: { gap: spacing.xs },
  share: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
