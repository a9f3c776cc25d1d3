import { compositionPage } from '../../../../tests/utils/interactivePages';
import {
  bringItemToFront,
  createItem,
  flipItem,
  listSpriteColors,
  parseCompositionState,
  sendItemToBack,
} from '../compositionEditor';

const initialState = parseCompositionState(compositionPage, undefined);
const [[bear]] = initialState;
const mouse = createItem(compositionPage, [bear], 'fixture-mouse');

test('the initial arrangement has the items of each panel', () => {
  expect(initialState).toMatchObject([[{ spriteId: 'fixture-bear', x: 200, y: 200, scale: 2 }], []]);
});

test('restores a state that has an added sprite', () => {
  expect(parseCompositionState(compositionPage, [[], [mouse]])).toEqual([[], [mouse]]);
});

test.each([
  ['another panel count', [[bear]]],
  ['a sprite that the page lacks', [[{ ...bear, spriteId: 'wolf' }], []]],
  ['a scale of zero', [[{ ...bear, scale: 0 }], []]],
])('falls back to the initial arrangement for %s', (_name, storedState) => {
  expect(parseCompositionState(compositionPage, storedState)).toEqual(initialState);
});

test('an item added after a removal has an unused id', () => {
  expect(createItem(compositionPage, [mouse], 'fixture-mouse').id).not.toBe(mouse.id);
});

test('successive new items start apart', () => {
  const secondMouse = createItem(compositionPage, [bear, mouse], 'fixture-mouse');
  expect(Math.hypot(secondMouse.x - mouse.x, secondMouse.y - mouse.y)).toBeGreaterThan(44);
});

test('a new item has the scale at which the page shows its sprite', () => {
  expect(createItem(compositionPage, [], 'fixture-bear').scale).toBe(2);
});

test('an item brought to the front is painted last', () => {
  expect(bringItemToFront([bear, mouse], bear)).toEqual([mouse, bear]);
});

test('an item sent to the back is painted first', () => {
  expect(sendItemToBack([bear, mouse], mouse)).toEqual([mouse, bear]);
});

test('a flipped item leans the other way', () => {
  expect(flipItem({ ...bear, rotation: 30 })).toMatchObject({ isFlipped: true, rotation: -30 });
});

describe('listSpriteColors', () => {
  const sprite = { shapes: [{ path: 'M0 0H1V1Z' }], defaultColor: '#000000' };
  const palette = [{ color: '#ff0000' }];

  test('adds a default colour that the palette lacks', () => {
    expect(listSpriteColors(sprite, palette)).toEqual(['#000000', '#ff0000']);
  });

  test('does not repeat a default colour that the palette has', () => {
    expect(listSpriteColors({ ...sprite, defaultColor: '#ff0000' }, palette)).toEqual(['#ff0000']);
  });

  test('is empty for an empty palette', () => {
    expect(listSpriteColors(sprite, [])).toEqual([]);
  });

  test('is empty for a sprite whose fills are all fixed', () => {
    expect(listSpriteColors({ shapes: [{ path: 'M0 0H1V1Z', fill: '#ffffff' }] }, palette)).toEqual([]);
  });
});
