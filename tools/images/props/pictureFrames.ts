import { drawSvg } from '../illustration/svg';
import { createPrint, createWood } from '../scene/materials';
import { createGroup, mirrorNodes, repeatNode } from '../scene/nodes';
import { createBox, createPlane } from '../scene/primitives';
import type { GroupNode, Point2 } from '../scene/types';

const MOULDING_WIDTH = 0.018;
const ARTWORK_WIDTH = 600;

/**
 * A framed print for a wall at y = 0, centred on the origin.
 * svgElements are drawn on cream paper that is 600 units wide, with a height in proportion to the frame.
 */
export function createFramedPrint(
  [width, height]: Point2,
  svgElements: string,
  frame = createWood('#b98a52'),
): GroupNode {
  const size = [ARTWORK_WIDTH, Math.round((ARTWORK_WIDTH * height) / width)] as const;
  const markup = drawSvg(['<rect width="100%" height="100%" fill="#f4eee0"/>', svgElements], size);
  const stile = createBox([MOULDING_WIDTH, 0.03, height], frame, {
    position: [(width + MOULDING_WIDTH) / 2, -0.015, -height / 2],
  });
  const rail = createBox([width + 2 * MOULDING_WIDTH, 0.03, MOULDING_WIDTH], frame, {
    position: [0, -0.015, height / 2],
  });
  return createGroup([
    createPlane([width, height], createPrint({ markup, size }), { position: [0, -0.016, 0], rotation: [90, 0, 0] }),
    mirrorNodes([stile]),
    repeatNode(rail, 2, [0, 0, -height - MOULDING_WIDTH]),
  ]);
}
