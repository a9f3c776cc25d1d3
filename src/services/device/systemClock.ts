import type { Clock } from '../services';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
