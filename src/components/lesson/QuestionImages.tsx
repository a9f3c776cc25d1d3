import type { ReactNode } from 'react';

import type { Size } from '@/lib/catalogue/schemas/primitives';
import type { Question } from '@/lib/catalogue/schemas/question';

import { ZoomableContentImage } from '../ui/ZoomableContentImage';
import { ImagePair } from './ImagePair';

export function QuestionImages({ question: { imageRefs }, maxSize }: { question: Question; maxSize: Size }): ReactNode {
  if (imageRefs.length === 1) return <ZoomableContentImage imageId={imageRefs[0]} maxSize={maxSize} />;
  return <ImagePair images={imageRefs.map((imageId) => ({ imageId }))} maxSize={maxSize} />;
}
