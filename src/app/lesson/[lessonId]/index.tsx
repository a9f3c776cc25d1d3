import type { ReactNode } from 'react';

import { LessonPlayer } from '@/components/lesson/LessonPlayer';
import { LessonLoader } from '@/components/lesson/LessonLoader';

export default function LessonScreen(): ReactNode {
  return <LessonLoader component={LessonPlayer} />;
}
