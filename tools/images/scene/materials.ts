import { darkenColor, mixColors } from './colors';
import { TILES } from './tiles';
import type { Color, Material, Pattern, Texture } from './types';

export function createMatte(color: Color): Material {
  return { color, roughness: 0.9, specular: 0 };
}

export function createPaint(color: Color, roughness = 0.45): Material {
  return { color, roughness };
}

export function createPlaster(color: Color, bumpDepth = 0.002): Material {
  const pattern = { tile: TILES.plaster, size: 1.1, bumpDepth };
  return { ...createMatte(color), secondColor: darkenColor(color, 0.06), pattern };
}

export function createStone(color: Color, tileSize = 0.6): Material {
  const pattern = { tile: TILES.stone, size: tileSize, bumpDepth: tileSize / 250 };
  return { color, secondColor: darkenColor(color, 0.16), roughness: 0.75, specular: 0.2, pattern };
}

export function createWood(color: Color, tileSize = 0.6): Material {
  const pattern = { tile: TILES.wood, size: tileSize, projection: 'grain' } as const;
  return { color, secondColor: mixColors(color, '#1c0a02', 0.5), roughness: 0.48, specular: 0.25, pattern };
}

/** A tile is 96 threads wide. Raise tileSize for a weave that shows from across a room. */
export function createFabric(color: Color, tileSize = 0.16): Material {
  const pattern = { tile: TILES.weave, size: tileSize, bumpDepth: tileSize / 400 };
  return { ...createMatte(color), secondColor: darkenColor(color, 0.2), sheen: 0.25, pattern };
}

/** A matte cloth whose pattern darkens its recesses by recessDarkening, a fraction in [0, 1]. */
export function createReliefFabric(color: Color, pattern: Pattern, recessDarkening: number): Material {
  return { ...createMatte(color), secondColor: darkenColor(color, recessDarkening), pattern };
}

export function createGlaze(color: Color, secondColor = darkenColor(color, 0.1)): Material {
  return { color, secondColor, roughness: 0.12, pattern: { tile: TILES.clouds, size: 0.25 } };
}

export function createStoneware(color: Color, speckleColor: Color = '#5a4030'): Material {
  return { color, secondColor: speckleColor, roughness: 0.36, pattern: { tile: TILES.speckles, size: 0.24 } };
}

export function createMetal(color: Color, roughness = 0.28): Material {
  return { color, roughness, metallic: 1 };
}

/** For closed solids. Light crosses two surfaces, so color tints it twice. */
export function createGlass(color: Color, ior = 1.45): Material {
  return { color, roughness: 0, transmission: 1, ior };
}

export function createFoliage(color: Color, secondColor = darkenColor(color, 0.18)): Material {
  const pattern = { tile: TILES.clouds, size: 0.2 };
  return { color, secondColor, roughness: 0.45, specular: 0.3, translucency: 0.25, pattern };
}

export function createGlow(color: Color, emission: number): Material {
  return { ...createMatte(color), emission };
}

/** Shows a geometry's vertex colours as they are, multiplied by emission. */
export function createUnlitPaint(emission?: number): Material {
  return { color: '#ffffff', isUnlit: true, hasVertexColors: true, emission };
}

export function createPrint(texture: Texture): Material {
  return { ...createMatte('#ffffff'), texture };
}
