import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { goBack } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';

import { RelatedCases } from '../cases/RelatedCases';
import { LearningLink } from '../learning/LearningLink';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { StampHeading } from '../ui/StampHeading';
import { Text } from '../ui/Text';
import type { LessonScreenProps } from './LessonLoader';
import { NextDayButton } from './NextDayButton';
import { TermChips } from './TermChips';

export function LessonCompletion({ course, lesson, learnerState, initialRecord }: LessonScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!initialRecord?.completedAt) return <Redirect href={`/lesson/${lesson.id}`} />;
  return (
    <Screen>
      <View style={styles.header}>
        <LearningLink />
      </View>
      <ScrollContent columnStyle={styles.column}>
        <StampHeading
          imageId={lesson.coverImageId}
          overline={t('lesson.dayComplete', { day: lesson.day })}
          title={lesson.title[language]}
          message={lesson.summary[language]}
        />
        <View style={styles.group}>
          <Text variant="overline" align="center">
            {t('lesson.wordsLearned')}
          </Text>
          <TermChips isCentered terms={lesson.terms} />
        </View>
        <RelatedCases lesson={lesson} />
      </ScrollContent>
      <Footer>
        <Button label={t('lesson.doneForToday')} onPress={goBack} />
        <NextDayButton course={course} completedDay={lesson.day} learnerState={learnerState} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  column: { justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  group: { gap: spacing.sm },
});
