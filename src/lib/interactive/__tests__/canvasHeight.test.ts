import { getMaxCanvasHeight } from '../canvasHeight';

test('the canvas takes the height that the introduction and the controls leave', () => {
  expect(getMaxCanvasHeight({ viewport: 650, introduction: 130, controls: 220 })).toBe(300);
});

test('in a column that must scroll, the canvas takes 55% of the viewport', () => {
  expect(getMaxCanvasHeight({ viewport: 420, introduction: 140, controls: 220 })).toBe(231);
});
