import type { ReactNode } from 'react';

import { StampCamera } from '@/components/camera/StampCamera';

export default function CameraScreen(): ReactNode {
  return <StampCamera origin="tab" />;
}
