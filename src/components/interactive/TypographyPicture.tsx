import type { ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { pictureFontStyles } from '@/design/typography';
import { useLanguage } from '@/hooks/useLanguage';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import type { TextBlock, TypographyPage } from '@/lib/interactive/typographyEditor';

import { PictureImage } from './PictureImage';

interface TypographyPictureProps {
  page: TypographyPage;
  blocks: readonly TextBlock[];
  size: Size;
}

const JUSTIFY_CONTENT = { top: 'flex-start', center: 'center', bottom: 'flex-end' } as const;
const CHINESE_CHARACTER_PATTERN = /[\u4e00-\u9fff]/;

/** `scale` is in points per canvas unit. */
function getBlockStyle(block: TextBlock, text: string, scale: number): TextStyle {
  // The serif font has no Chinese glyphs, and its fallback would ignore the weight.
  const fontFamily = CHINESE_CHARACTER_PATTERN.test(text) ? 'sans' : block.fontFamily;
  const fontSize = block.fontSize * scale;
  return {
    ...pictureFontStyles[fontFamily][block.fontWeight],
    color: block.color,
    fontSize,
    lineHeight: block.lineHeight * fontSize,
    letterSpacing: block.letterSpacing * fontSize,
    textAlign: block.textAlign,
    marginTop: block.marginTop * scale,
    marginHorizontal: block.marginHorizontal * scale,
  };
}

/** The text is part of the picture, so it scales with `size` and ignores the system font scale. */
export function TypographyPicture({ page, blocks, size }: TypographyPictureProps): ReactNode {
  const language = useLanguage();
  const scale = size.width / page.canvas.width;
  return (
    <View
      style={{
        ...size,
        padding: page.padding * scale,
        justifyContent: JUSTIFY_CONTENT[page.verticalAlign],
        backgroundColor: page.backgroundColor,
      }}
    >
      {page.backgroundImageId && <PictureImage imageId={page.backgroundImageId} />}
      {blocks.map((block) => (
        <Text key={block.id} allowFontScaling={false} style={getBlockStyle(block, block.text[language], scale)}>
          {block.text[language]}
        </Text>
      ))}
    </View>
  );
}
