import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StampCamera } from '@/components/camera/StampCamera';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { useServices } from '@/services/ServicesContext';

/** The stamp camera above a case or, without caseId, above the image source picker's screen. */
export default function CaptureScreen(): ReactNode {
  const { caseId } = useLocalSearchParams<{ caseId?: string }>();
  const { catalogue } = useServices();
  if (caseId === undefined) return <StampCamera origin="picker" />;
  const sourceCase = catalogue.findCase(caseId);
  return sourceCase ? <StampCamera origin="case" sourceCase={sourceCase} /> : <NotFoundView />;
}
