import type { ReactNode } from 'react';

import { CaseList } from '@/components/cases/CaseList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDailyCase } from '@/hooks/useDailyCase';

export default function CasesScreen(): ReactNode {
  const dailyCaseQuery = useDailyCase();
  return (
    <Screen>
      <QueryView query={dailyCaseQuery}>{(dailyCase) => <CaseList dailyCase={dailyCase} />}</QueryView>
    </Screen>
  );
}
