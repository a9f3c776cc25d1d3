import { mapRange } from '../../mapRange';
import { createOrange } from '../../props/fruit/citrus';
import { createStool, STOOL_HEIGHT } from '../../props/stools';
import { createWall } from '../../props/surfaces';
import { mixColors } from '../../scene/colors';
import { OAK } from '../../scene/materialPresets';
import { createMatte, createPlaster, createStone } from '../../scene/materials';
import { createGroup, placeNode, repeatNode } from '../../scene/nodes';
import { createBox, createExtrusion, createPlane } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { GroupNode, Point2, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const EDGE_LENGTH = 0.125;
const MARBLE_COLORS = ['#efe7d6', '#8d9a8e', '#2c3536'];

/** Three equal rhombi, one of each marble, that form a hexagon. The palest is furthest from the viewer. */
function createHexagon(): GroupNode {
  const halfWidth = (EDGE_LENGTH * Math.sqrt(3)) / 2;
  const rhombus: Point2[] = [
    [0, 0.001],
    [halfWidth - 0.0017, EDGE_LENGTH / 2],
    [0, EDGE_LENGTH - 0.001],
    [0.0017 - halfWidth, EDGE_LENGTH / 2],
  ];
  return createGroup(
    MARBLE_COLORS.map((color, index) => {
      const marble = {
        color,
        secondColor: mixColors(color, '#8a8272', 0.28),
        roughness: 0.3,
        pattern: { tile: TILES.clouds, size: 0.35 },
      };
      return createExtrusion(rhombus, 0.01, marble, { rotation: [-90, 0, index * 120] });
    }),
  );
}

function createMarbleFloorScene(): Scene {
  const columnSpacing = EDGE_LENGTH * Math.sqrt(3);
  const row = repeatNode(createHexagon(), 13, [columnSpacing, 0, 0]);
  return createStillLifeScene(
    [
      createPlane([6, 6], createMatte('#8c8574'), { position: [0, 0, -0.001] }),
      ...mapRange(14, (index) =>
        placeNode(row, [((index % 2) / 2 - 6) * columnSpacing, (index - 8) * 1.5 * EDGE_LENGTH, 0]),
      ),
      createWall(createPlaster('#c47a55'), 0.72),
      createBox([6, 0.04, 0.11], createStone('#e9e0cd'), { position: [0, 0.72, 0] }),
      placeNode(createStool(OAK), [0.3, 0.44, 0], 20),
      placeNode(createOrange(), [0.27, 0.42, STOOL_HEIGHT]),
      placeNode(createOrange(), [0.35, 0.46, STOOL_HEIGHT], 80),
      placeNode(createOrange(), [-0.2, -0.22, 0], 40),
    ],
    {
      target: [0, 0.16, 0.05],
      frameSize: 1.5,
      elevation: 54,
      light: 'sun',
      lightDirection: [-1, -0.35, 0.8],
      exposure: -0.05,
    },
  );
}

export default [defineCaseScene('case_tumbling_blocks', createMarbleFloorScene)];
