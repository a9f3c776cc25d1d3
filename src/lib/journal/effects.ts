import type { ColorGrade } from '@/services/imageProcessor';

export const EFFECTS = ['original', 'warm', 'faded', 'mono', 'contrast'] as const;
export type Effect = (typeof EFFECTS)[number];

/** After a change, run `npm run render-effect-samples`. */
export const COLOR_GRADES: Record<Effect, ColorGrade | undefined> = {
  original: undefined,
  warm: {
    saturation: 1,
    gamma: [0.88, 0.98, 1.09],
    contrast: 0.18,
    blackPoint: [0.03, 0.01, 0.01],
    whitePoint: [1, 0.98, 0.94],
  },
  faded: {
    saturation: 0.66,
    gamma: [0.92, 0.91, 0.91],
    contrast: 0.25,
    blackPoint: [0.12, 0.14, 0.16],
    whitePoint: [0.97, 0.96, 0.94],
  },
  mono: {
    saturation: 0,
    gamma: [1.04, 1.04, 1.04],
    contrast: 0.6,
    blackPoint: [0.03, 0.03, 0.03],
    whitePoint: [0.99, 0.99, 0.99],
  },
  contrast: {
    saturation: 0.98,
    gamma: [1.05, 1.05, 1.05],
    contrast: 0.9,
    blackPoint: [0, 0, 0],
    whitePoint: [1, 1, 1],
  },
};
