import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveSetting, useSettings } from '@/hooks/useSettings';
import { LANGUAGE_PREFERENCES } from '@/lib/settings/settings';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';

export function LanguageSettings(): ReactNode {
  const { t } = useTranslation();
  const selectedPreference = useSettings().data?.language;
  const saveLanguage = useSaveSetting('language');
  return (
    <SettingsGroup title={t('settings.language')}>
      {LANGUAGE_PREFERENCES.map((preference, index) => (
        <ListRow
          key={preference}
          role="radio"
          title={t(`settings.${preference}`)}
          aria-checked={preference === selectedPreference}
          trailing={preference === selectedPreference && <Icon name="check" />}
          hasDivider={index < LANGUAGE_PREFERENCES.length - 1}
          onPress={() => saveLanguage(preference)}
        />
      ))}
    </SettingsGroup>
  );
}
