import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useLessonEditor, useSetLessonStatus, type LessonEditor } from '@/hooks/useProgress';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { canCompleteLesson } from '@/lib/progress/lessonRecord';
import { canContinueFromStep, getCurrentStepIndex, listLessonSteps, type LessonStep } from '@/lib/progress/lessonSteps';

import { Reveal } from '../ui/Reveal';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { ExerciseStep } from './ExerciseStep';
import type { LessonScreenProps } from './LessonLoader';
import { PageStep } from './PageStep';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { QuestionStep } from './QuestionStep';
import { ReflectionStep } from './ReflectionStep';
import { RelockedLesson } from './RelockedLesson';

function StepContent({ lesson, step, editor }: { lesson: Lesson; step: LessonStep; editor: LessonEditor }): ReactNode {
  switch (step.kind) {
    case 'page':
      return <PageStep lesson={lesson} page={step.page} editor={editor} />;
    case 'question':
      return <QuestionStep question={step.question} editor={editor} />;
    case 'reflection':
      return <ReflectionStep lesson={lesson} reflection={step.reflection} editor={editor} />;
    case 'exercise':
      return <ExerciseStep lesson={lesson} exercise={step.exercise} editor={editor} />;
  }
}

export function LessonPlayer({ lesson, access, initialRecord }: LessonScreenProps): ReactNode {
  const editor = useLessonEditor(lesson, initialRecord);
  const setStatus = useSetLessonStatus(lesson);
  const steps = listLessonSteps(lesson);
  const stepIndex = getCurrentStepIndex(steps, editor.value);
  const step = steps[stepIndex];

  async function finishLesson(): Promise<void> {
    if (!(await editor.flushChanges())) return;
    setStatus.mutate('completed', {
      onSuccess() {
        playHaptic('success');
        router.replace(`/lesson/${lesson.id}/complete`);
      },
    });
  }

  // If access ends during the reflection, the lock waits for the next step so that typing is not interrupted.
  if (access === 'record_only' && step.kind !== 'reflection') return <RelockedLesson lesson={lesson} editor={editor} />;
  return (
    <Screen>
      <PlayerHeader day={lesson.day} stepNumber={stepIndex + 1} stepCount={steps.length} />
      <Reveal key={step.id} style={styles.step}>
        <StepContent lesson={lesson} step={step} editor={editor} />
      </Reveal>
      <PlayerControls
        stepIndex={stepIndex}
        stepCount={steps.length}
        hasMedia={step.kind !== 'exercise'}
        canContinue={canContinueFromStep(step, editor.value)}
        canFinish={access === 'full' && canCompleteLesson(lesson, editor.value)}
        onChangeStep={(index) => editor.updateValue({ stepId: steps[index].id })}
        onFinish={finishLesson}
      >
        <SaveErrorBanner autosave={editor} />
      </PlayerControls>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
