import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/lib/catalogue/schemas/primitives';

interface ShapeLayerProps {
  /** The size of the layer in the units of the paths. */
  viewBox: Size;
  shapes: readonly { path: string; fill?: string; opacity: number; transform?: string }[];
}

/** A slider changes few of a picture's paths, and the others skip rendering. */
const MemoizedPath = memo(Path);

/** Filled SVG paths, scaled to fill the parent. */
export function ShapeLayer({ viewBox, shapes }: ShapeLayerProps): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {shapes.map(({ path, fill, opacity, transform }, index) => (
        <MemoizedPath key={index} d={path} fill={fill} fillOpacity={opacity} transform={transform} />
      ))}
    </Svg>
  );
}
