import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { goBack } from '@/hooks/navigation';
import { useOpenSubscriptionManagement, useProducts, usePurchase, useRestorePurchases } from '@/hooks/useBilling';
import { hasEntitlement, MEMBERSHIP_ID, type Entitlement } from '@/lib/billing/entitlement';
import { listOfferedProductIds } from '@/lib/billing/products';
import type { Course } from '@/lib/catalogue/schemas/course';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { ScrollContent } from '../ui/ScrollContent';
import { PaywallIntroduction } from './PaywallIntroduction';
import { PaywallLinks } from './PaywallLinks';
import { PaywallNotice } from './PaywallNotice';
import { ProductCard } from './ProductCard';
import { PurchaseButton } from './PurchaseButton';

export interface PaywallProps {
  course: Course | null;
  firstPreviewDay: number;
  entitlements: Entitlement[];
}

export function Paywall({ course, firstPreviewDay, entitlements }: PaywallProps): ReactNode {
  const { t } = useTranslation();
  const productIds = listOfferedProductIds(course, entitlements);
  const products = useProducts(productIds);
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const [chosenProductId, setChosenProductId] = useState('');
  const selectedProductId = productIds.includes(chosenProductId) ? chosenProductId : productIds.at(0);
  const isBusy = purchase.isPending || restore.isPending;

  function getPrice(productId: string): string | undefined {
    return products.data?.find((product) => product.id === productId)?.displayPrice;
  }

  return (
    <View style={styles.container}>
      <ScrollContent>
        <PaywallIntroduction course={course} firstPreviewDay={firstPreviewDay} entitlements={entitlements}>
          {hasEntitlement(entitlements, MEMBERSHIP_ID) && (
            <Chip
              label={t('paywall.manageSubscription')}
              disabled={isBusy}
              onPress={openSubscriptionManagement}
              style={styles.manage}
            />
          )}
        </PaywallIntroduction>
        <View role="radiogroup" style={styles.products}>
          {productIds.map((productId) => (
            <ProductCard
              key={productId}
              productId={productId}
              price={getPrice(productId)}
              isLoadingPrice={products.isFetching}
              isSelected={productId === selectedProductId}
              disabled={isBusy}
              onPress={() => setChosenProductId(productId)}
            />
          ))}
        </View>
      </ScrollContent>
      <Footer>
        {selectedProductId === undefined ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <>
            <PaywallNotice
              purchaseError={purchase.variables === selectedProductId ? purchase.error : null}
              isPriceUnavailable={!products.isFetching && getPrice(selectedProductId) === undefined}
              onReloadPrices={products.refetch}
            />
            <PurchaseButton
              productId={selectedProductId}
              price={getPrice(selectedProductId)}
              isLoading={purchase.isPending}
              disabled={isBusy}
              onPress={() => purchase.mutate(selectedProductId)}
            />
          </>
        )}
        <PaywallLinks isRestoring={restore.isPending} isRestoreDisabled={isBusy} onRestore={() => restore.mutate()} />
      </Footer>
      <IconButton variant="floating" icon="x" label={t('common.close')} onPress={goBack} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  manage: { alignSelf: 'center', marginTop: spacing.xs },
  products: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  close: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
