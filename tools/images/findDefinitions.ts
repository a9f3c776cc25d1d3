import { createRequire } from 'node:module';
import { globSync } from 'tinyglobby';

import type { ImageDefinition } from './imageDefinition';

const requireModule = createRequire(__filename);

function loadDefinitions(): ImageDefinition[] {
  const modulePaths = globSync('definitions/*/*.ts', { cwd: __dirname, absolute: true }).sort();
  // A module without a default export holds parts that its sibling modules share.
  return modulePaths.flatMap((modulePath): ImageDefinition[] => requireModule(modulePath).default ?? []);
}

function matchDefinitions(definitions: ImageDefinition[], selector: string): ImageDefinition[] {
  const exactMatches = definitions.filter(({ id }) => id === selector);
  const matches = exactMatches.length > 0 ? exactMatches : definitions.filter(({ id }) => id.startsWith(selector));
  if (matches.length === 0) throw new Error(`No image id starts with "${selector}".`);
  return matches;
}

/** Returns the definitions that selectors name. A selector is an image id or, failing that, an id prefix. */
export function findDefinitions(selectors: string[]): ImageDefinition[] {
  const definitions = loadDefinitions();
  const matches = [...new Set(selectors.flatMap((selector) => matchDefinitions(definitions, selector)))];
  const duplicate = matches.find((match) => matches.some((other) => other !== match && other.id === match.id));
  if (duplicate) throw new Error(`Image id "${duplicate.id}" is defined more than once.`);
  return matches;
}
