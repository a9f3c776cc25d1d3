import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findPlan } from '@/lib/billing/products';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface PurchaseButtonProps {
  productId: string;
  price: string | undefined;
  isLoading: boolean;
  disabled: boolean;
  onPress(): void;
}

/** Stays enabled without a price, so that pressing it offline explains why a purchase cannot start. */
export function PurchaseButton({ productId, price, ...props }: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const plan = findPlan(productId);
  const courseLabel = price ? t('paywall.buyFor', { price }) : t('paywall.buy');
  return (
    <>
      <Button label={plan ? t('paywall.subscribe') : courseLabel} {...props} />
      {price !== undefined && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
          {t(plan ? `paywall.${plan.name}Renewal` : 'paywall.singlePayment', { price })}
        </Text>
      )}
    </>
  );
}
