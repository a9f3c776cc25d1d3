import { Asset } from 'expo-asset';

import type { Catalogue } from '@/lib/catalogue/catalogue';

/** Returns the URI of a bundled image that stands in for a learner's photo. Any index is valid. */
export async function getBundledSampleUri(catalogue: Catalogue, index: number): Promise<string> {
  const [firstCourse] = catalogue.listCourses();
  const imageIds = [
    ...[3, 2, 1].map((day) => catalogue.getLesson(firstCourse, day).coverImageId),
    ...catalogue.listCourses().map((course) => course.coverImageId),
    ...catalogue.listCases().map((designCase) => designCase.imageId),
  ];
  const asset = await Asset.fromModule(
    catalogue.getImageSource(imageIds[index % imageIds.length], 'en'),
  ).downloadAsync();
  return asset.localUri ?? asset.uri;
}
