import type { ReactNode } from 'react';

import { WorkEditor } from '@/components/works/WorkEditor';
import { WorkLoader } from '@/components/works/WorkLoader';

export default function WorkScreen(): ReactNode {
  return <WorkLoader component={WorkEditor} />;
}
