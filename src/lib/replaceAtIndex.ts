export function replaceAtIndex<Value>(values: readonly Value[], index: number, replacement: Value): Value[] {
  return values.map((value, valueIndex) => (valueIndex === index ? replacement : value));
}
