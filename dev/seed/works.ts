import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { addDraftImages, saveWorkText } from '@/lib/works/workDraft';
import { saveWorkVersion } from '@/lib/works/workVersions';

import type { DevEnvironment } from '../environment';
import { getVersionOneLesson, seedAnsweredLesson } from './lessons';

export async function addSampleImages(
  { services, getSampleImageUri }: DevEnvironment,
  lesson: Lesson,
  sampleIndexes: number[],
): Promise<void> {
  const uris = await Promise.all(sampleIndexes.map(getSampleImageUri));
  await addDraftImages(
    services,
    lesson,
    uris.map((uri) => ({ kind: 'file', uri })),
  );
}

/** Completes day 3 of the general plan with a work. Version 1 has two images and later versions have four. */
export async function seedWork(environment: DevEnvironment, versionCount = 2): Promise<Lesson> {
  const { services } = environment;
  const lesson = getVersionOneLesson(services, 'general', 3);
  await seedAnsweredLesson(services, 'general', 3, {
    status: 'completed',
    reflection: 'I like it when the shadow is a thing of its own.',
  });
  await addSampleImages(environment, lesson, [0, 1]);
  await saveWorkText(services, lesson, { title: 'One day of light', caption: 'Morning was flat and kind.' });
  await saveWorkVersion(services, lesson);
  await addSampleImages(environment, lesson, [2, 3]);
  for (let number = 2; number <= versionCount; number += 1) {
    const timeOfDay = number % 2 === 0 ? 'evening' : 'five';
    await saveWorkText(services, lesson, {
      caption: `Morning was flat and kind. By ${timeOfDay} everything had an edge.`,
    });
    await saveWorkVersion(services, lesson);
  }
  return lesson;
}
