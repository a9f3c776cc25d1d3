import type { ReactNode } from 'react';

import { WorkHistory } from '@/components/works/WorkHistory';
import { WorkLoader } from '@/components/works/WorkLoader';

export default function WorkHistoryScreen(): ReactNode {
  return <WorkLoader component={WorkHistory} />;
}
