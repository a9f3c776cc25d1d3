import type { Effect } from '@/lib/journal/effects';

/** One bundled image with each effect applied, written by `npm run render-effect-samples`. */
export const EFFECT_SAMPLES: Record<Effect, number> = {
  original: require('../../../assets/effect-samples/original.jpg'),
  warm: require('../../../assets/effect-samples/warm.jpg'),
  faded: require('../../../assets/effect-samples/faded.jpg'),
  mono: require('../../../assets/effect-samples/mono.jpg'),
  contrast: require('../../../assets/effect-samples/contrast.jpg'),
};
