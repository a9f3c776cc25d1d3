import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/design/tokens';

import { ActionButton } from './ActionButton';
import { KeepButton, type PageResult } from './KeepButton';

interface PageActionsProps extends PropsWithChildren {
  pageState: { isChanged: boolean; resetState(): void };
  result?: PageResult;
}

/** The width of Reset and Keep. Without a flexBasis, Yoga measures a view whose children grow as a whole line. */
const GROUP_FLEX_BASIS = 124;

/** The last row of an interactive page: its own action (`children`), Reset and, if it has a result, Keep. */
export function PageActions({ pageState, result, children }: PageActionsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {children}
      <View style={[styles.group, { flexBasis: GROUP_FLEX_BASIS * fontScale }]}>
        <ActionButton label={t('interactive.reset')} disabled={!pageState.isChanged} onPress={pageState.resetState} />
        {result && <KeepButton {...result} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  // If the row wraps, Reset and Keep share the second line.
  group: { flexGrow: 2, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
});
