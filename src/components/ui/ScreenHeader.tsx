import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { goBack } from '@/hooks/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** The bar of a pushed screen: Back on the left, and `children` as actions on the right. */
export function ScreenHeader({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, styles.bar]}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} style={styles.back} />
      {children}
    </View>
  );
}

/** A large serif title, with `children` as actions on its right, or below it if large text leaves no room. */
export function ScreenTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={[styles.row, styles.titleBar]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The bar of a modal screen: its title and Close. */
export function ModalHeader({ title, onClose = goBack }: { title: string; onClose?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, styles.modalBar]}>
      <Text role="heading" variant="heading" style={styles.modalTitle}>
        {title}
      </Text>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.headerHeight, flexDirection: 'row', alignItems: 'center' },
  bar: { paddingHorizontal: spacing.gutter },
  modalBar: {
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  modalTitle: { flex: 1, paddingVertical: spacing.sm },
  back: { marginRight: 'auto' },
  titleBar: { flexWrap: 'wrap', alignContent: 'center' },
  title: { flexGrow: 1, paddingRight: spacing.sm },
});
