import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fixedColors, roundCorners } from '@/design/tokens';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';
import type { Crop, Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';

import { useImageAspectRatio } from '../ui/ContentImage';
import { Reveal } from '../ui/Reveal';
import { ZoomableContentImage } from '../ui/ZoomableContentImage';

/** Outlines `crop` and dims the rest of an image of `size`. */
function CropHighlight({ crop, size: { width, height } }: { crop: Crop; size: Size }): ReactNode {
  const cropPath = `M${crop.x * width} ${crop.y * height}h${crop.width * width}v${crop.height * height}h${-crop.width * width}Z`;
  return (
    <Svg width={width} height={height}>
      <Path d={`M0 0H${width}V${height}H0Z${cropPath}`} fill={fixedColors.scrim} fillRule="evenodd" />
      <Path d={cropPath} fill="none" stroke={fixedColors.badgeBackground} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}

interface CaseImageProps {
  designCase: DesignCase;
  selectedIndex: number | null;
  maxSize: Size;
}

export function CaseImage({ designCase: { imageId, details }, selectedIndex, maxSize }: CaseImageProps): ReactNode {
  const { t } = useTranslation();
  const size = fitSize(useImageAspectRatio(imageId), maxSize);
  return (
    <View style={[styles.frame, size]}>
      <ZoomableContentImage imageId={imageId} maxSize={size} />
      {selectedIndex !== null && (
        <Reveal
          key={selectedIndex}
          accessible
          role="img"
          aria-label={t('cases.highlight', { number: selectedIndex + 1 })}
          style={styles.highlight}
        >
          <CropHighlight crop={details[selectedIndex].crop} size={size} />
        </Reveal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...roundCorners('md'), alignSelf: 'center', overflow: 'hidden' },
  highlight: { position: 'absolute', pointerEvents: 'none' },
});
