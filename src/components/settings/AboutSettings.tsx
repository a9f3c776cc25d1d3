import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function AboutSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsGroup
      title={t('settings.about')}
      footnote={t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
    >
      <SettingsRow icon="shield" title={t('settings.privacy')} onPress={() => router.navigate('/privacy')} />
      <SettingsRow icon="file-text" title={t('legal.terms')} onPress={() => router.navigate('/terms')} />
      <SettingsRow
        icon="image"
        title={t('settings.credits')}
        hasDivider={false}
        onPress={() => router.navigate('/settings/credits')}
      />
    </SettingsGroup>
  );
}
