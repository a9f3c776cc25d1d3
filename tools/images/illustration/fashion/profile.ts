import { MathUtils } from 'three';

/** Pairs of an input and an output, sorted by input. */
export type Profile = [input: number, output: number][];

export function sampleProfile(profile: Profile, input: number): number {
  const endIndex = profile.findIndex(([sampleInput]) => sampleInput >= input);
  if (endIndex <= 0) return profile[endIndex === 0 ? 0 : profile.length - 1][1];
  const [start, end] = [profile[endIndex - 1], profile[endIndex]];
  return MathUtils.mapLinear(input, start[0], end[0], start[1], end[1]);
}

/** Ends `profile` at the input `limit`. */
export function truncateProfile(profile: Profile, limit: number): Profile {
  return [...profile.filter(([input]) => input < limit - 0.03), [limit, sampleProfile(profile, limit)]];
}
