import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Banner } from '../ui/Banner';

interface PaywallNoticeProps {
  purchaseError: Error | null;
  isPriceUnavailable: boolean;
  onReloadPrices(): void;
}

export function PaywallNotice({ purchaseError, isPriceUnavailable, onReloadPrices }: PaywallNoticeProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!purchaseError && !isPriceUnavailable) return null;
  return (
    <Banner
      message={purchaseError ? getErrorMessage(purchaseError) : t('paywall.pricesUnavailable')}
      onRetry={isPriceUnavailable ? onReloadPrices : undefined}
    />
  );
}
