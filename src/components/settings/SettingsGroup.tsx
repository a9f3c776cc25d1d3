import type { PropsWithChildren, ReactNode } from 'react';

import { spacing } from '@/design/tokens';

import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** Rows in one card, under a title. */
export function SettingsGroup({
  title,
  footnote,
  children,
}: PropsWithChildren<{ title: string; footnote?: string }>): ReactNode {
  return (
    <Section title={title}>
      <Card style={{ paddingVertical: 0, gap: 0 }}>{children}</Card>
      {footnote !== undefined && (
        <Text variant="caption" style={{ paddingHorizontal: spacing.xs }}>
          {footnote}
        </Text>
      )}
    </Section>
  );
}

export function SettingsRow({ icon, ...props }: ListRowProps & { icon: IconName }): ReactNode {
  return (
    <ListRow
      leading={<Icon name={icon} />}
      trailing={<Icon name="chevron-right" size={18} color="textSecondary" />}
      {...props}
    />
  );
}
