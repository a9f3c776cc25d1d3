import { createKettle } from '../../props/kettles';
import { defineScene } from '../../scene/defineScene';
import { OAK } from '../../scene/materialPresets';
import { createPaint } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

export default [
  defineScene('objects_cover', () =>
    createStillLifeScene(
      [
        createPlasterBackdrop('#5a5048', OAK, 0.16),
        placeNode(createKettle(createPaint('#efe6d2', 0.18)), [0.02, 0, 0], 12),
      ],
      {
        target: [0, 0, 0.135],
        frameSize: 0.52,
        elevation: 9,
        light: 'window',
        lightDirection: [-1, -0.8, 0.5],
        sampleCount: 6,
      },
    ),
  ),
];
