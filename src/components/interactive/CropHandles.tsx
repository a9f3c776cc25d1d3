import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { fixedColors, radius, shadows, sizes } from '@/design/tokens';

const HANDLE_SIZE = 14;
const OFFSET = -HANDLE_SIZE / 2;
const CORNER_POSITIONS: ViewStyle[] = [
  { top: OFFSET, left: OFFSET },
  { top: OFFSET, right: OFFSET },
  { bottom: OFFSET, left: OFFSET },
  { bottom: OFFSET, right: OFFSET },
];

/** The outline and corners of a crop frame. The shadows keep the corners visible on a pale image or a white screen. */
export function CropHandles(): ReactNode {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      {CORNER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.handle, position]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: sizes.borderWidth, borderColor: fixedColors.handle },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radius.full,
    backgroundColor: fixedColors.handle,
    boxShadow: shadows.handle,
  },
});
