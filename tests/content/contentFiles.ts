import { createContentLoader } from '../../dev/node/contentLoader';

const loadContent = createContentLoader();

export const contentPaths = loadContent.keys();

/** Returns [id, parsed JSON] for each path that matches pathPattern, whose first group is the id. */
function loadFiles(pathPattern) {
  return contentPaths
    .filter((path) => pathPattern.test(path))
    .map((path) => [pathPattern.exec(path)[1], loadContent(path)]);
}

export const courseFiles = loadFiles(/^\.\/courses\/(.+)\/course\.json$/);
export const lessonFiles = loadFiles(/^\.\/courses\/(.+\/day-\d\d)\.json$/);
export const caseFiles = loadFiles(/^\.\/cases\/(.+)\.json$/);
export const imageFiles = loadFiles(/^\.\/images\/(.+)\.json$/);
export const spriteFiles = loadFiles(/^\.\/sprites\/(.+)\.json$/);
export const allFiles = loadFiles(/^\.\/(.+)\.json$/);

/** Returns the values, at any depth of `json`, whose key matches keyPattern. Arrays are flattened. */
export function collectValues(json, keyPattern) {
  if (json === null || typeof json !== 'object') return [];
  return Object.entries(json).flatMap(([key, value]) =>
    keyPattern.test(key) ? value : collectValues(value, keyPattern),
  );
}

export function collectImageIds(json) {
  return collectValues(json, /^imageRefs$|imageIds?$/i);
}

export function countWords(text) {
  return text.split(/\s+/).length;
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function findMissing(values, availableValues) {
  const available = new Set(availableValues);
  return values.filter((value) => !available.has(value));
}
