import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createCatalogue, type ContentLoader } from '@/lib/catalogue/catalogue';

export const CONTENT_DIRECTORY = path.join(__dirname, '../../content');

/** Reads content/ from disk, for Node, which has no `require.context`. An image loads as `{ uri: path }`. */
export function createContentLoader(): ContentLoader {
  const contentPaths = readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => /\.(json|webp)$/.test(relativePath))
    .map((relativePath) => `./${relativePath.replaceAll(path.sep, '/')}`);

  function loadContent(contentPath: string): unknown {
    if (contentPath.endsWith('.webp')) return { uri: contentPath };
    return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, contentPath), 'utf8'));
  }

  return Object.assign(loadContent, { keys: () => contentPaths });
}

export const catalogue = createCatalogue(createContentLoader());
