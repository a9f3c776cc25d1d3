import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { durations } from './tokens';

/** For selection and step changes. */
export const transitionTiming: WithTimingConfig = { duration: durations.transition, easing: Easing.out(Easing.cubic) };
