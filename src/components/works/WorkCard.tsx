import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import type { WorkContent } from '@/lib/works/work';

import { StoredImage } from '../media/StoredImage';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface WorkCardProps {
  overline: string;
  title: string;
  content: WorkContent;
  onPress(): void;
}

/** A work or one of its versions, with its thumbnails in one row. */
export function WorkCard({ overline, title, content: { images, caption }, onPress }: WorkCardProps): ReactNode {
  return (
    <TouchableCard label={`${title}, ${overline}`} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="overline">{overline}</Text>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map(({ thumbnailPath }) => (
            <View key={thumbnailPath} style={styles.cell}>
              <StoredImage path={thumbnailPath} style={styles.image} />
            </View>
          ))}
        </View>
      )}
      {caption.trim() !== '' && (
        <Text variant="note" color="textSecondary" numberOfLines={2}>
          {caption.trim()}
        </Text>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1, gap: spacing.xs },
  images: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, maxWidth: '33%' },
  image: { ...roundCorners('sm'), aspectRatio: 4 / 5 },
});
