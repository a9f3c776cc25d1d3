import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollTarget } from './ScrollTarget';
import { Text } from './Text';

const VISIBLE_FROM_FRACTION = 0.7;

/** Appears as `length` approaches `limit`, and becomes an error past it. */
export function LengthCounter({ length, limit }: { length: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  if (length < limit * VISIBLE_FROM_FRACTION) return null;
  if (length <= limit) return <Text variant="caption" align="right">{`${length} / ${limit}`}</Text>;
  return (
    <ScrollTarget isActive>
      <Text role="alert" variant="caption" color="destructive" align="right">
        {t('common.overLimit', { count: length - limit })}
      </Text>
    </ScrollTarget>
  );
}
