import {
  dragItemHandle,
  findItemAtPoint,
  findItemToDrag,
  getHandlePosition,
  isPointOnHandle,
  transformItem,
} from '../compositionGeometry';

const geometry = {
  canvas: { width: 400, height: 400 },
  spriteSizes: { log: { width: 200, height: 60 } },
  touchRadius: 22,
};
const item = { id: 0, spriteId: 'log', x: 200, y: 200, scale: 1, rotation: 0, isFlipped: false };
const smallItem = { ...item, id: 1, x: 230, scale: 0.1 };

describe('transformItem', () => {
  test('keeps the centre on the canvas', () => {
    expect(transformItem(geometry, item, { offsetX: 2, offsetY: -2 })).toMatchObject({ x: 400, y: 0 });
  });

  test.each([
    [0, 0.08],
    [100, 3],
  ])('limits a scale factor of %d to %d', (scaleFactor, expectedScale) => {
    expect(transformItem(geometry, item, { scaleFactor }).scale).toBeCloseTo(expectedScale);
  });

  test('moves an item that starts above the scale limit without resizing it', () => {
    expect(transformItem(geometry, { ...item, scale: 5 }, { offsetX: 0.1 }).scale).toBe(5);
  });
});

describe('the handle', () => {
  const startPoint = { x: 250, y: 200 };

  test('scales and rotates the item about its centre', () => {
    expect(dragItemHandle(geometry, item, startPoint, { x: 200, y: 300 })).toEqual({ ...item, scale: 2, rotation: 90 });
  });

  test('ignores a slight rotation while scaling', () => {
    expect(dragItemHandle(geometry, { ...item, rotation: 30 }, startPoint, { x: 300, y: 205 }).rotation).toBe(30);
  });

  test('snaps a nearly upright item to upright', () => {
    expect(dragItemHandle(geometry, { ...item, rotation: -43 }, startPoint, { x: 250, y: 250 }).rotation).toBe(0);
  });

  test('stays on the canvas when the item extends beyond it', () => {
    const { x, y } = getHandlePosition(geometry, { ...item, y: 380, scale: 3 });
    expect(Math.max(x, y)).toBeLessThan(400);
  });

  test('does not cover the centre of an item in the corner of the canvas', () => {
    const cornerItem = { ...smallItem, x: 385, y: 385 };
    expect(isPointOnHandle(geometry, cornerItem, { x: 383, y: 383 })).toBe(false);
  });
});

describe('findItemAtPoint', () => {
  test('follows the rotation of an item', () => {
    const uprightItem = { ...item, id: 1, rotation: 90 };
    expect(findItemAtPoint(geometry, [item, uprightItem], { x: 200, y: 290 })).toBe(uprightItem);
  });

  test('gives a small item a full touch target', () => {
    expect(findItemAtPoint(geometry, [smallItem], { x: 250, y: 220 })).toBe(smallItem);
  });

  test('finds a small item inside the bounds of a large one', () => {
    expect(findItemAtPoint(geometry, [smallItem, item], { x: 225, y: 200 })).toBe(smallItem);
  });

  test('finds nothing on the background', () => {
    expect(findItemAtPoint(geometry, [item], { x: 10, y: 10 })).toBeUndefined();
  });
});

describe('findItemToDrag', () => {
  test('prefers the selected item to a smaller one behind it', () => {
    expect(findItemToDrag(geometry, [smallItem, item], { x: 230, y: 200 }, item)).toBe(item);
  });

  test('finds a smaller item in front of the selected item', () => {
    expect(findItemToDrag(geometry, [item, smallItem], { x: 230, y: 200 }, item)).toBe(smallItem);
  });
});
