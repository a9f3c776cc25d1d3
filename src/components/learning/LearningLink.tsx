import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';

export function LearningLink(): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t('learning.title')} onPress={() => router.navigate('/learning')} />;
}
