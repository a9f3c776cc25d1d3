import type { ReactNode } from 'react';

import type { LessonEditor } from '@/hooks/useProgress';
import type { Exercise, Lesson } from '@/lib/catalogue/schemas/lesson';

import { WorkExercise } from '../works/WorkExercise';
import { LessonPhotoGrid } from './LessonPhotoGrid';
import { PageBody } from './PageBody';
import { SelfCheckList } from './SelfCheckList';

export interface ExerciseContentProps {
  lesson: Lesson;
  exercise: Exercise;
  editor: LessonEditor;
}

/** An exercise's instructions and controls, for both the player and the record. */
export function ExerciseContent({ lesson, exercise, editor }: ExerciseContentProps): ReactNode {
  return (
    <>
      <PageBody body={exercise.instructions} terms={lesson.terms} />
      {exercise.kind === 'photo' && <LessonPhotoGrid lesson={lesson} />}
      {exercise.kind === 'work' && <WorkExercise lessonId={lesson.id} />}
      {exercise.kind === 'selfcheck' && <SelfCheckList items={exercise.selfCheckItems} editor={editor} />}
    </>
  );
}
