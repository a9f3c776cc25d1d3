import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StampCamera } from '@/components/camera/StampCamera';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { useServices } from '@/services/ServicesContext';

export default function CaptureScreen(): ReactNode {
  const { caseId = '' } = useLocalSearchParams<{ caseId?: string }>();
  const sourceCase = useServices().catalogue.findCase(caseId);
  return sourceCase ? <StampCamera sourceCase={sourceCase} /> : <NotFoundView />;
}
