import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import { joinDetails } from '@/lib/text/joinDetails';
import type { WorkContent } from '@/lib/works/work';

import { StoredImage } from '../media/StoredImage';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface WorkCardProps {
  overline: string;
  title: string;
  status?: string;
  content: WorkContent;
  onPress(): void;
}

/** A work or one of its versions, with its thumbnails in one row. */
export function WorkCard({ overline, title, status, content: { images, caption }, onPress }: WorkCardProps): ReactNode {
  return (
    <TouchableCard label={`${title}, ${joinDetails(overline, status)}`} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="overline">{overline}</Text>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {status !== undefined && <Text variant="caption">{status}</Text>}
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map(({ thumbnailPath }) => (
            <StoredImage key={thumbnailPath} path={thumbnailPath} style={styles.image} />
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
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1, gap: spacing.xs },
  // The row's height fits four portrait images. More images are cropped narrower, so that all cards match.
  images: { aspectRatio: 10 / 3, flexDirection: 'row', gap: spacing.xs },
  image: { ...roundCorners('sm'), flex: 1, maxWidth: '24%' },
});
