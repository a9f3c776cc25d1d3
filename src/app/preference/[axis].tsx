import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { PreferenceShareCard } from '@/components/learning/PreferenceShareCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRecordedLessons } from '@/hooks/useLearning';
import { useShareView } from '@/hooks/useShareView';
import { summarizePreferences } from '@/lib/learning/preferences';

export default function PreferenceShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { axis } = useLocalSearchParams<{ axis: string }>();
  const recordedLessonsQuery = useRecordedLessons();
  const cardRef = useRef<View>(null);
  const share = useShareView(cardRef, 'Linger.jpg');
  const summary = summarizePreferences(recordedLessonsQuery.data ?? []).find((candidate) => candidate.axis === axis);
  if (!summary) return <QueryView query={recordedLessonsQuery}>{() => <NotFoundView />}</QueryView>;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent columnStyle={{ alignItems: 'center', justifyContent: 'center' }}>
        <Card style={{ padding: 0 }}>
          <PreferenceShareCard ref={cardRef} summary={summary} />
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          icon="share"
          label={t('learning.shareCard')}
          isLoading={share.isPending}
          onPress={() => share.mutate()}
        />
      </Footer>
    </Screen>
  );
}
