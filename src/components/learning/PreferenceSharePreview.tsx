import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useShareView } from '@/hooks/useShareView';
import type { AxisSummary } from '@/lib/learning/preferences';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { PreferenceShareCard } from './PreferenceShareCard';

export function PreferenceSharePreview({ summary }: { summary: AxisSummary }): ReactNode {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const share = useShareView(cardRef, 'Linger.jpg');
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
