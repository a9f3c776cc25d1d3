import type { ReactNode } from 'react';

import { LessonCompletion } from '@/components/lesson/LessonCompletion';
import { LessonLoader } from '@/components/lesson/LessonLoader';

export default function LessonCompletionScreen(): ReactNode {
  return <LessonLoader component={LessonCompletion} />;
}
