import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSettings } from '@/components/settings/AboutSettings';
import { BackupSettings } from '@/components/settings/BackupSettings';
import { LanguageSettings } from '@/components/settings/LanguageSettings';
import { PurchaseSettings } from '@/components/settings/PurchaseSettings';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/design/tokens';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen topInset="none">
      <Stack.Screen options={{ title: t('settings.title') }} />
      <ScrollContent hasBottomInset columnStyle={{ gap: spacing.lg, paddingTop: spacing.md }}>
        <BackupSettings />
        <PurchaseSettings />
        <LanguageSettings />
        <AboutSettings />
      </ScrollContent>
    </Screen>
  );
}
