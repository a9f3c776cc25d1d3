import { oklch } from 'culori';

import { spriteSchema } from '@/lib/catalogue/schemas/compositionEditorPage';
import { pageSchema } from '@/lib/catalogue/schemas/pages';

import { collectValues, findMissing, lessonFiles, spriteFiles } from './contentFiles';

/** Returns a description of each value that findErrors reports for a page of `kind`. */
function collectPageErrors(kind, findErrors) {
  return lessonFiles.flatMap(([lessonPath, lesson]) =>
    lesson.pages
      .filter((page) => page.kind === kind)
      .flatMap((page) => findErrors(pageSchema.parse(page)))
      .map((error) => `${lessonPath}: ${JSON.stringify(error)}`),
  );
}

function isOutOfRange(value, { min, max }) {
  return value < min || value > max;
}

test('color_editor shapes and controls refer to existing parts', () => {
  const errors = collectPageErrors('color_editor', (page) => {
    const partIds = collectValues(page, /^(fill|partIds|isolatedPartIds)$/).filter((value) => !value.startsWith('#'));
    return findMissing(partIds, collectValues(page.parts, /^id$/));
  });
  expect(errors).toEqual([]);
});

test('color_editor controls start inside their range', () => {
  const errors = collectPageErrors('color_editor', (page) =>
    page.controls.filter((control) => {
      const { l, c, h = 0 } = oklch(page.parts.find((part) => part.id === control.partIds[0]).color);
      const hue = control.min + ((h - control.min + 360) % 360);
      return isOutOfRange({ hue, lightness: l, saturation: c, area: 1 }[control.channel], control);
    }),
  );
  expect(errors).toEqual([]);
});

test('typography_editor controls refer to existing blocks', () => {
  const errors = collectPageErrors('typography_editor', (page) =>
    findMissing(collectValues(page, /^blockIds$/), collectValues(page.blocks, /^id$/)),
  );
  expect(errors).toEqual([]);
});

test('typography_editor sliders start inside their range', () => {
  const errors = collectPageErrors('typography_editor', (page) =>
    page.controls.filter((control) => {
      const block = page.blocks.find(({ id }) => id === control.blockIds[0]);
      return 'min' in control && isOutOfRange(block[control.property], control);
    }),
  );
  expect(errors).toEqual([]);
});

test('no fontFamily control sets Chinese text, which has only one typeface', () => {
  const errors = collectPageErrors('typography_editor', (page) => {
    const blockIds = page.controls
      .filter(({ property }) => property === 'fontFamily')
      .flatMap((control) => control.blockIds);
    return page.blocks.filter(({ id, text }) => blockIds.includes(id) && /\p{Script=Han}/u.test(text.zh));
  });
  expect(errors).toEqual([]);
});

test('every sprite matches the schema', () => {
  const errors = spriteFiles.flatMap(([id, sprite]) => {
    const { error } = spriteSchema.safeParse(sprite);
    return error ? `${id}: ${error.message}` : [];
  });
  expect(errors).toEqual([]);
});

test('lessons use exactly the bundled sprites', () => {
  const usedSpriteIds = collectValues(lessonFiles, /^(spriteId|addableSpriteIds)$/);
  expect(new Set(usedSpriteIds)).toEqual(new Set(spriteFiles.map(([id]) => id)));
});
