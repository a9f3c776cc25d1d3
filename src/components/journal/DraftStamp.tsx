import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { durations } from '@/design/tokens';
import { useEffectPreviewUri } from '@/hooks/useEffectPreviews';
import type { Crop } from '@/lib/catalogue/schemas/primitives';
import type { JournalDraft } from '@/lib/journal/journalEntry';
import { getCenteredFraming, STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';
import { getStampGeometry } from '@/lib/media/stampGeometry';

import { Stamp } from '../ui/Stamp';
import { FramingControl } from './FramingControl';

interface DraftStampProps {
  draft: JournalDraft;
  width: number;
  /** If set, the photo can be moved and zoomed inside the frame. */
  onChangeCrop?(crop: Crop): void;
}

/** Shows a draft's crop by transforming a preview of the whole photo behind the frame. */
export function DraftStamp({ draft, width, onChangeCrop }: DraftStampProps): ReactNode {
  const previewUri = useEffectPreviewUri(draft.original, draft.effect);
  const aspectRatio = STAMP_ASPECT_RATIOS[draft.format];
  const { pictureSize } = getStampGeometry(width, aspectRatio);
  const widestCrop = getCenteredFraming(draft.original, draft.format).crop;
  const photoSize = { width: pictureSize.width / widestCrop.width, height: pictureSize.height / widestCrop.height };

  const liveCrop = useSharedValue(draft.crop);
  useEffect(() => liveCrop.set(draft.crop), [liveCrop, draft.crop]);
  const cropStyle = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    return {
      transform: [
        { scale: widestCrop.width / crop.width },
        { translateX: -crop.x * photoSize.width },
        { translateY: -crop.y * photoSize.height },
      ],
    };
  });

  return (
    <Stamp isRaised width={width} aspectRatio={aspectRatio}>
      <Animated.View style={[styles.photo, photoSize, cropStyle]}>
        <Image
          source={previewUri}
          accessibilityLabel=""
          cachePolicy="memory"
          allowDownscaling={false}
          transition={durations.pressOut}
          style={styles.image}
        />
      </Animated.View>
      {onChangeCrop && <FramingControl crop={liveCrop} frameSize={pictureSize} onChangeEnd={onChangeCrop} />}
    </Stamp>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', transformOrigin: 'left top' },
  // Stamp's picture area is one point larger than pictureSize.
  image: { position: 'absolute', top: 0, left: 0, right: -1, bottom: -1 },
});
