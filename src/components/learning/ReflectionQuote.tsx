import type { ReactNode } from 'react';

import type { LessonRecord } from '@/lib/progress/lessonRecord';

import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 5;

export function ReflectionQuote({ record, align }: { record: LessonRecord; align?: 'center' }): ReactNode {
  return <Text variant="note" align={align} numberOfLines={MAX_LINE_COUNT}>{`“${record.reflection?.trim()}”`}</Text>;
}
