import type { ImageDefinition } from './imageDefinition';

function matchDefinitions(definitions: ImageDefinition[], selector: string): ImageDefinition[] {
  const exactMatches = definitions.filter(({ id }) => id === selector);
  const matches = exactMatches.length > 0 ? exactMatches : definitions.filter(({ id }) => id.startsWith(selector));
  if (matches.length === 0) throw new Error(`No image id starts with "${selector}".`);
  return matches;
}

/** Returns the definitions that selectors name. A selector is an image id or, failing that, an id prefix. */
export function selectDefinitions(definitions: ImageDefinition[], selectors: string[]): ImageDefinition[] {
  const matches = [...new Set(selectors.flatMap((selector) => matchDefinitions(definitions, selector)))];
  const duplicate = matches.find((match) => matches.some((other) => other !== match && other.id === match.id));
  if (duplicate) throw new Error(`Image id "${duplicate.id}" is defined more than once.`);
  return matches;
}
