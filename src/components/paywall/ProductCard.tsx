import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import { findPlan } from '@/lib/billing/products';
import { joinDetails } from '@/lib/text/joinDetails';

import { TouchableCard } from '../ui/Card';
import { Text } from '../ui/Text';

interface ProductCardProps {
  productId: string;
  price: string | undefined;
  isLoadingPrice: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

/** A plan as a half-width card, or the current course as a full-width row. */
export function ProductCard({ productId, price, isLoadingPrice, isSelected, ...props }: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const plan = findPlan(productId);
  const title = t(plan ? `paywall.${plan.name}` : 'paywall.course');
  const description = t(plan ? `paywall.${plan.name}Period` : 'paywall.courseDescription');
  const priceView = isLoadingPrice ? (
    <ActivityIndicator aria-label={t('paywall.loadingPrice')} color={colors.textSecondary} style={styles.spinner} />
  ) : (
    <Text variant={plan ? 'price' : 'label'}>{price ?? '–'}</Text>
  );
  return (
    <TouchableCard
      role="radio"
      label={joinDetails(title, price, description)}
      aria-checked={isSelected}
      isSelected={isSelected}
      style={[styles.card, plan ? styles.plan : styles.course]}
      {...props}
    >
      {plan ? (
        <>
          <Text variant="caption">{title}</Text>
          {priceView}
          <Text variant="caption">{description}</Text>
        </>
      ) : (
        <>
          <View style={styles.courseText}>
            <Text variant="option">{title}</Text>
            <Text variant="caption">{description}</Text>
          </View>
          {priceView}
        </>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
  plan: { flexGrow: 1, flexBasis: '40%' },
  course: { width: '100%', flexDirection: 'row', gap: spacing.sm },
  courseText: { flex: 1 },
  spinner: { height: 28 },
});
