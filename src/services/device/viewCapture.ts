import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';

export const viewCapture: ViewCapture = {
  async captureView(viewRef) {
    const location = await captureRef(viewRef, { format: 'jpg', quality: 0.95 });
    // iOS returns a path and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
