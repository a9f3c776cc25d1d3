import { createChopsticks } from '../../props/cutlery';
import { createTabletop } from '../../props/surfaces';
import { createGlaze, createMetal, createStoneware, createWood } from '../../scene/materials';
import type { Color, Material, Scene, SceneNode } from '../../scene/types';
import { createStillLifeScene, type StillLifeOptions } from '../../stillLife/stillLifeScene';

function createSatinGlaze(color: Color, secondColor?: Color): Material {
  return { ...createGlaze(color, secondColor), roughness: 0.3, specular: 0.3 };
}

export const PORCELAIN = createSatinGlaze('#f1eee6', '#e9e6dc');
export const INDIGO_GLAZE = createSatinGlaze('#2f4668');
export const CELADON = createSatinGlaze('#a9c2ae');
export const BLACK_GLAZE = createSatinGlaze('#2e2c2c');
export const STONEWARE = createStoneware('#e9e1d0');
export const STEEL = createMetal('#dcdad4', 0.32);
export const CHOPSTICKS = createChopsticks(createWood('#8a5a34', 0.2), PORCELAIN);

export const TOP_VIEW = { elevation: 90, lightDirection: [-1, 0.6, 0.85] } as const;

/** Sets nodes on a table and lights them from the left and slightly behind, which gives food a sheen. */
export function createTableScene(
  surface: Material,
  nodes: SceneNode[],
  options: Partial<StillLifeOptions> & { frameSize: number },
): Scene {
  const scene = createStillLifeScene([createTabletop(surface, [3, 2.4]), ...nodes], {
    target: [0, 0, 0.02],
    elevation: 50,
    lightDirection: [-1, 0.65, 0.85],
    skyStrength: 0.4,
    ...options,
  });
  return { ...scene, saturation: 1 };
}
