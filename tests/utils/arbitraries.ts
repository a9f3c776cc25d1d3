import fc from 'fast-check';

/** Uniform from -2 to 2. `fc.double` is uniform over bit patterns, so nearly all of its values are close to zero. */
export const gestureOffset = fc.integer({ min: -200, max: 200 }).map((percentage) => percentage / 100);
