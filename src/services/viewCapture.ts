import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Returns the URI of a temporary JPEG of the view, which needs `collapsable={false}` and an opaque background. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
