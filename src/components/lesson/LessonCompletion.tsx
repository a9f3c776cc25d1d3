import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { getCourseSummaryHref, getDayHref, goBack } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { getCourseStatus } from '@/lib/progress/courseStatus';

import { Button } from '../ui/Button';
import { ContentStamp } from '../ui/ContentStamp';
import { Footer } from '../ui/Footer';
import { Reveal } from '../ui/Reveal';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import type { LessonScreenProps } from './LessonLoader';
import { TermChips } from './TermChips';

const STAMP_WIDTH_PER_SCREEN_HEIGHT = 0.27;

export function LessonCompletion({ course, lesson, learnerState, initialRecord }: LessonScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useLayout();
  const { currentDay } = getCourseStatus(course, learnerState);
  if (!initialRecord?.completedAt) return <Redirect href={`/lesson/${lesson.id}`} />;
  return (
    <Screen>
      <ScrollContent columnStyle={styles.column}>
        <Reveal offsetY={spacing.lg} style={styles.stamp}>
          <ContentStamp
            imageId={lesson.coverImageId}
            width={height * STAMP_WIDTH_PER_SCREEN_HEIGHT}
            rotationDegrees={-3}
          />
        </Reveal>
        <View style={styles.group}>
          <Text variant="overline" align="center">
            {t('lesson.dayComplete', { day: lesson.day })}
          </Text>
          <Text role="heading" variant="title" align="center">
            {lesson.title[language]}
          </Text>
          <Text variant="body" color="textSecondary" align="center">
            {lesson.summary[language]}
          </Text>
        </View>
        <View style={styles.group}>
          <Text variant="overline" align="center">
            {t('lesson.wordsLearned')}
          </Text>
          <TermChips isCentered terms={lesson.terms} />
        </View>
      </ScrollContent>
      <Footer>
        <Button label={t('lesson.doneForToday')} onPress={goBack} />
        {currentDay === null ? (
          <Button
            variant="tonal"
            label={t('courses.seeSummary')}
            onPress={() => router.replace(getCourseSummaryHref(course))}
          />
        ) : (
          <Button
            variant="tonal"
            label={t('lesson.goToDay', { day: currentDay })}
            onPress={() => router.replace(getDayHref(course, currentDay, learnerState))}
          />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.lg },
  stamp: { alignSelf: 'center', marginBottom: spacing.sm },
  group: { gap: spacing.sm },
});
