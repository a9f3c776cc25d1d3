import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';

import { Card } from '../ui/Card';
import { useListColumns } from '../ui/ColumnList';
import { ContentImageRow } from '../ui/ContentImageRow';
import { Text } from '../ui/Text';

interface ChosenImagesCardProps extends PropsWithChildren {
  overline: string;
  title: string;
  imageIds: readonly string[];
}

const COLUMN_COUNT = 3;

/** One row of imageIds, or two if both can be filled, with `children` below. */
export function ChosenImagesCard({ overline, title, imageIds, children }: ChosenImagesCardProps): ReactNode {
  const contentWidth = useListColumns().columnWidth - 2 * (spacing.md + sizes.borderWidth);
  const rowCount = imageIds.length >= 2 * COLUMN_COUNT ? 2 : 1;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="overline">{overline}</Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
      <ContentImageRow
        hasEmptyCells
        imageIds={imageIds.slice(0, rowCount * COLUMN_COUNT)}
        columnCount={COLUMN_COUNT}
        width={contentWidth}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.gutter },
  heading: { gap: spacing.sm },
});
