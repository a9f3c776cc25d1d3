import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CaseDetail } from '@/components/cases/CaseDetail';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { useServices } from '@/services/ServicesContext';

export default function CaseScreen(): ReactNode {
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const designCase = useServices().catalogue.findCase(caseId);
  return designCase ? <CaseDetail key={caseId} designCase={designCase} /> : <NotFoundView />;
}
