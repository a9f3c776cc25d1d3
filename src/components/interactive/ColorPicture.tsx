import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { getPartColor, getShapeAttributes, type ColorPage, type ColorValues } from '@/lib/interactive/colorEditor';

import { Reveal } from '../ui/Reveal';
import { Text } from '../ui/Text';
import { PictureImage } from './PictureImage';
import { ShapeLayer } from './ShapeLayer';

interface ColorPictureProps {
  page: ColorPage;
  values: ColorValues;
  size: Size;
}

export function ColorPicture({ page, values, size }: ColorPictureProps): ReactNode {
  const shapes = page.shapes.map((shape) => ({ ...shape, ...getShapeAttributes(page, values, shape) }));
  return (
    <View style={[styles.picture, size]}>
      {page.backgroundImageId && <PictureImage imageId={page.backgroundImageId} />}
      <ShapeLayer viewBox={page.canvas} shapes={shapes} />
      {page.overlayImageId && <PictureImage imageId={page.overlayImageId} />}
    </View>
  );
}

function PartSwatches({ page, values, size }: ColorPictureProps): ReactNode {
  const language = useLanguage();
  const rowCount = page.parts.length > 3 ? 2 : 1;
  const cellWidth = Math.floor((size.width - 2 * spacing.md) / Math.ceil(page.parts.length / rowCount));
  const side = Math.min(cellWidth - spacing.md, size.height / (2 * rowCount));
  return (
    <View style={styles.swatches}>
      {page.parts.map(({ id, label }) => (
        <View key={id} style={[styles.swatch, { width: cellWidth }]}>
          <View style={{ width: side, height: side, backgroundColor: getPartColor(page, values, id) }} />
          <Text variant="caption" align="center" allowFontScaling={false} style={styles.swatchLabel}>
            {label[language]}
          </Text>
        </View>
      ))}
    </View>
  );
}

function IsolatedShapes({ page, values }: ColorPictureProps): ReactNode {
  const shapes = page.shapes.map((shape) => {
    const { fill, transform } = getShapeAttributes(page, values, shape);
    return { ...shape, transform, fill: page.isolatedPartIds?.includes(shape.fill) ? fill : fixedColors.neutralGround };
  });
  return <ShapeLayer viewBox={page.canvas} shapes={shapes} />;
}

/** Covers a ColorPicture with its colours on neutral grey, where they no longer affect one another. */
export function ColorIsolation(props: ColorPictureProps): ReactNode {
  return (
    <Reveal style={[StyleSheet.absoluteFill, styles.isolation]}>
      {props.page.isolatedPartIds ? <IsolatedShapes {...props} /> : <PartSwatches {...props} />}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: fixedColors.neutralGround },
  isolation: { justifyContent: 'center', backgroundColor: fixedColors.neutralGround },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.gutter },
  swatch: { alignItems: 'center', gap: spacing.xs },
  swatchLabel: { color: fixedColors.badgeText },
});
