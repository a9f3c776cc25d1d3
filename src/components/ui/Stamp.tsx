import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fixedColors, shadows } from '@/design/tokens';
import { getStampGeometry, getStampOutlinePath } from '@/lib/media/stampGeometry';

interface StampProps extends PropsWithChildren {
  /** The outer width. */
  width: number;
  /** Width / height of the picture. */
  aspectRatio: number;
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Frames `children` in perforated paper. The paper is a sibling drawn on top, so the picture can be a camera view. */
export function Stamp({ width, aspectRatio, isRaised = false, style, children }: StampProps): ReactNode {
  const geometry = getStampGeometry(width, aspectRatio);
  const { height, borderWidth, pictureSize } = geometry;
  const outlinePath = getStampOutlinePath(geometry);
  const windowPath = `M${borderWidth} ${borderWidth}h${pictureSize.width}v${pictureSize.height}h${-pictureSize.width}Z`;
  return (
    <View style={[{ width, height }, style]}>
      {isRaised && <View style={[styles.shadow, { inset: borderWidth / 2 }]} />}
      {/* The picture extends half a point under the paper, so that rounding leaves no gap. */}
      <View style={[styles.picture, { inset: borderWidth - 0.5 }]}>{children}</View>
      <View aria-hidden style={styles.paper}>
        <Svg width={width} height={height}>
          <Path d={outlinePath + windowPath} fill={fixedColors.stampBackground} fillRule="evenodd" />
          <Path d={outlinePath} fill="none" stroke={fixedColors.stampEdge} strokeWidth={0.75} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { position: 'absolute', boxShadow: shadows.raised },
  picture: { position: 'absolute', overflow: 'hidden' },
  paper: { pointerEvents: 'none' },
});
