import type { ReactNode } from 'react';

import { spacing } from '@/design/tokens';
import type { Work } from '@/lib/works/work';

import { ColumnList } from '../ui/ColumnList';
import { LessonWorkCard } from '../works/LessonWorkCard';
import { EmptySection } from './EmptySection';

export function WorkList({ works }: { works: Work[] }): ReactNode {
  return (
    <ColumnList
      items={works}
      itemGap={spacing.md}
      getKey={(work) => work.lessonId}
      emptyState={<EmptySection sectionName="works" />}
      renderItem={(work) => <LessonWorkCard work={work} />}
    />
  );
}
