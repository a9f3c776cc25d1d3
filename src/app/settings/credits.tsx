import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentThumbnail } from '@/components/ui/ContentThumbnail';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import { useServices } from '@/services/ServicesContext';

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const photographIds = catalogue
    .listImageIds()
    .filter((imageId) => catalogue.getImage(imageId).sourceKind === 'photograph');
  return (
    <Screen topInset="none">
      <Stack.Screen options={{ title: t('settings.creditsTitle') }} />
      <ScrollContent hasBottomInset columnStyle={{ gap: spacing.lg, paddingTop: spacing.md }}>
        <Section title={t('settings.ownImages')}>
          <Text variant="note">{t('settings.ownImagesBody')}</Text>
        </Section>
        <Section title={t('settings.photographs')}>
          {photographIds.map((imageId) => (
            <View key={imageId} style={{ flexDirection: 'row', gap: spacing.gutter, paddingVertical: spacing.xs }}>
              <ContentThumbnail imageId={imageId} />
              <Text variant="caption" color="text" style={{ flex: 1 }}>
                {catalogue.getImage(imageId).credit}
              </Text>
            </View>
          ))}
        </Section>
        <Section title={t('settings.fonts')}>
          <Text variant="note">{t('settings.fontsBody')}</Text>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
