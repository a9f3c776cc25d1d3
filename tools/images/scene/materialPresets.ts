import { createStone, createWood } from './materials';
import type { Material } from './types';

export const OAK = createWood('#c6a176', 0.4);
export const HONEY_OAK = createWood('#c79c68');
export const ASH = createWood('#e6c99c');
export const WALNUT = createWood('#86603f');
export const RED_WALNUT = createWood('#86583a');
export const LIMESTONE: Material = { ...createStone('#e2d9c8', 0.25), secondColor: '#d3c8b4' };
export const TERRACOTTA = createStone('#c4734a', 0.2);
