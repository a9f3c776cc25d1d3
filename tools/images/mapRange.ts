/** Calls createItem for each index in [0, count). `fraction` runs from 0 at the first index to 1 at the last. */
export function mapRange<Item>(count: number, createItem: (index: number, fraction: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index, index / Math.max(1, count - 1)));
}
