import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { ErrorView } from './ErrorView';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** The spinner is delayed, so that a fast read does not flash it. */
export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(durations.transition)} style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
    </Animated.View>
  );
}

/** The error or loading state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.error) return <ErrorView title={t('common.loadFailedTitle')} error={query.error} onRetry={query.refetch} />;
  return <LoadingView />;
}

/** Renders `children` with the query's data, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
