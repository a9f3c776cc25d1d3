import type { ReactNode } from 'react';

import { roundCorners } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { Term } from '@/lib/catalogue/schemas/lesson';
import { fitSize } from '@/lib/geometry';

import { ContentImage, useImageAspectRatio } from '../ui/ContentImage';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MAX_IMAGE_SIZE = { width: 256, height: 280 };

export function TermSheet({ term, onClose }: { term: Term; onClose(): void }): ReactNode {
  const language = useLanguage();
  const imageSize = fitSize(useImageAspectRatio(term.imageId), MAX_IMAGE_SIZE);
  return (
    <Sheet title={term.name[language]} onClose={onClose}>
      <Text variant="body">{term.definition[language]}</Text>
      <ContentImage imageId={term.imageId} style={[roundCorners('md'), imageSize, { alignSelf: 'center' }]} />
    </Sheet>
  );
}
