import type { ReactNode } from 'react';

import { LessonRecordEditor } from '@/components/lesson/LessonRecordEditor';
import { LessonLoader } from '@/components/lesson/LessonLoader';

export default function LessonRecordScreen(): ReactNode {
  return <LessonLoader component={LessonRecordEditor} />;
}
