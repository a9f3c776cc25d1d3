import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useOpenSubscriptionManagement, useRestorePurchases } from '@/hooks/useBilling';
import { useLearnerState } from '@/hooks/useProgress';
import { useTheme } from '@/hooks/useTheme';
import { hasEntitlement, MEMBERSHIP_ID } from '@/lib/billing/entitlement';

import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function PurchaseSettings(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMember = hasEntitlement(useLearnerState().data?.entitlements ?? [], MEMBERSHIP_ID);
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const restore = useRestorePurchases();
  return (
    <SettingsGroup title={t('settings.purchases')}>
      {isMember ? (
        <SettingsRow
          icon="book-open"
          title={t('paywall.manageSubscription')}
          description={t('settings.isMember')}
          onPress={openSubscriptionManagement}
        />
      ) : (
        <SettingsRow
          icon="book-open"
          title={t('settings.seePlans')}
          description={t('settings.isNotMember')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <SettingsRow
        icon="rotate-ccw"
        title={t('paywall.restore')}
        disabled={restore.isPending}
        trailing={restore.isPending && <ActivityIndicator aria-hidden color={colors.text} />}
        hasDivider={false}
        onPress={() => restore.mutate()}
      />
    </SettingsGroup>
  );
}
