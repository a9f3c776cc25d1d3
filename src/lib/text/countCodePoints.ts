/** The measure of every length limit. Unlike `length`, it counts a surrogate pair once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
