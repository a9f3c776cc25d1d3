import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findPlan } from '@/lib/billing/products';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface PurchaseButtonProps {
  productId: string;
  price: string | undefined;
  isLoading: boolean;
  onPress(): void;
}

/** Stays enabled without a price, so that pressing it offline explains why a purchase cannot start. */
export function PurchaseButton({ productId, price, ...props }: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const plan = findPlan(productId);
  if (!plan) return <Button label={price ? t('paywall.buyFor', { price }) : t('paywall.buy')} {...props} />;
  return (
    <>
      <Button label={t('paywall.subscribe')} {...props} />
      {price !== undefined && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
          {t(`paywall.${plan.name}Renewal`, { price })}
        </Text>
      )}
    </>
  );
}
