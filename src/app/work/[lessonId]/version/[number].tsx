import type { ReactNode } from 'react';

import { WorkVersionDetail } from '@/components/works/WorkVersionDetail';
import { WorkLoader } from '@/components/works/WorkLoader';

export default function WorkVersionScreen(): ReactNode {
  return <WorkLoader component={WorkVersionDetail} />;
}
