import type { BufferGeometry } from 'three';

import { mapRange } from '../mapRange';
import { createGradient } from '../scene/colors';
import { createLatheGeometry, createSurfaceGeometry, paintGeometry } from '../scene/geometry';
import { createPointLight } from '../scene/lights';
import { createGlow, createMatte, createPaint, createWood } from '../scene/materials';
import { createGroup, createMesh, placeNode, repeatRadially } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { createHoop, createLathe, createRods, createSphere } from '../scene/primitives';
import type { Color, GroupNode, Material } from '../scene/types';

const BULB_COLOR = '#ffd09c';
const SHADE_COLOR = '#f2e9d6';
const CORD = createMatte('#26221f');
const getGlowColor = createGradient('#f0a858', '#ffe2ae', '#ffd596', '#e39a50');

/**
 * A shade with a bulb at its origin. Here and in each lamp below, strength is the bulb's, and 0 switches it off.
 * A lit shade is a glowing mesh plus a half-transparent shadow caster, which needs far fewer samples than translucency.
 */
function createShadeWithBulb(geometry: BufferGeometry, strength: number, shadowOpacity: number): GroupNode {
  const paper = createMatte(SHADE_COLOR);
  if (strength === 0) return createGroup([createMesh(geometry, { ...paper, translucency: 0.15 })]);
  const glowingGeometry = paintGeometry(geometry, (_, [, v]) => getGlowColor(v));
  return createGroup([
    createMesh(glowingGeometry, { ...paper, hasVertexColors: true, emission: 1.35 }, { visibility: 'no_shadow' }),
    createMesh(geometry, { ...paper, opacity: shadowOpacity }, { visibility: 'shadow_only', scale: 0.98 }),
    createPointLight({ position: [0, 0, 0], strength, color: BULB_COLOR }),
  ]);
}

function createPleatedShade(radius: number, height: number, strength: number): GroupNode {
  const geometry = createSurfaceGeometry(
    (u, v) => [
      ...getPolarPoint(radius * (1 - 0.42 * v) * (1 + 0.025 * Math.cos(u * 80 * Math.PI)), u * 360),
      (v - 0.5) * height,
    ],
    [160, 8],
  );
  return createShadeWithBulb(geometry, strength, 0.62);
}

/** 1.55 m tall. */
export function createFloorLamp(strength = 0): GroupNode {
  const wood = createWood('#6a452a');
  return createGroup([
    createLathe('0,0 130,0 135,6 128,18 30,32 14,70 12,700 10,1340 0,1340', wood),
    placeNode(createPleatedShade(0.24, 0.28, strength), [0, 0, 1.41]),
  ]);
}

/** A table lamp, 0.42 m tall, on a round ceramic base. */
export function createBedsideLamp(base: Material, strength = 0): GroupNode {
  return createGroup([
    createLathe('0,0 44,0 50,3 78,60 76,120 36,178 16,200 12,260 0,260', base),
    placeNode(createPleatedShade(0.16, 0.18, strength), [0, 0, 0.33]),
  ]);
}

/** A ribbed paper globe on wire legs, 0.46 m tall. */
export function createPaperLamp(strength = 0): GroupNode {
  const profile = mapRange(17, (_, fraction) => getPolarPoint(0.19, 150 * fraction - 75));
  const ribMaterial = createGlow('#cfa36a', Math.min(0.7, strength * 20));
  const ribs = profile.map(([radius, z]) =>
    createHoop(radius, 0.0012, ribMaterial, { position: [0, 0, z], visibility: 'no_shadow' }),
  );
  return createGroup([
    createGroup([createShadeWithBulb(createLatheGeometry(profile), strength, 0.15), ...ribs], {
      position: [0, 0, 0.275],
    }),
    repeatRadially(createRods('0,0.05,0.095 0,0.11,0', 0.003, CORD), 3),
  ]);
}

/** An enamel dome, 0.42 m wide, on a long cord. The origin is the centre of its rim. */
export function createPendantLamp(color: Color, strength = 0): GroupNode {
  const bulb = [
    createSphere(0.04, createGlow('#ffe2ae', 5), { position: [0, 0, 0.012], visibility: 'no_shadow' }),
    createPointLight({ position: [0, 0, 0.07], strength, color: BULB_COLOR }),
  ];
  return createGroup([
    createLathe('210,0 196,50 140,118 50,152 28,166 26,210 0,214', createPaint(color, 0.3)),
    createLathe('208,0 193,49 137,115 48,148 0,150', createMatte(SHADE_COLOR)),
    createRods('0,0,0.2 0,0,2', 0.004, CORD),
    ...(strength > 0 ? bulb : []),
  ]);
}
