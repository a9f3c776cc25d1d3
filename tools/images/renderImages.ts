import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { globSync } from 'tinyglobby';

import { launchChromium } from '../browser/launchChromium';
import { writeContactSheet } from '../writeContactSheet';
import type { ImageDefinition, Language } from './imageDefinition';
import { DRAFT_DIRECTORY, FINAL_DIRECTORY, writeImage } from './output/writeImage';
import { selectDefinitions } from './selectDefinitions';

const USAGE = 'Usage: npm run render-images -- [--draft | --contact-sheet] <id or id prefix>...';
const DRAFT_SCALE = 1 / 3;
const SHEET_LAYOUT = { thumbnailWidth: 360, thumbnailHeight: 450, columnCount: 5, outputDirectory: DRAFT_DIRECTORY };

let browser: Browser | undefined;

async function getBrowser(): Promise<Browser> {
  browser ??= await launchChromium();
  return browser;
}

async function loadDefinitions(): Promise<ImageDefinition[]> {
  const modulePaths = globSync('definitions/*/*.ts', { cwd: import.meta.dirname }).sort();
  const modules: { default?: ImageDefinition[] }[] = await Promise.all(
    modulePaths.map((modulePath) => import(`./${modulePath}`)),
  );
  // A module without a default export holds parts that its sibling modules share.
  return modules.flatMap((definitionModule) => definitionModule.default ?? []);
}

async function renderFile(definition: ImageDefinition, language: Language, isDraft: boolean): Promise<string> {
  const fileName = definition.localized ? `${definition.id}_${language}.webp` : `${definition.id}.webp`;
  const outputPath = path.join(isDraft ? DRAFT_DIRECTORY : FINAL_DIRECTORY, fileName);
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'linger-image-'));
  const startTime = Date.now();
  try {
    const scale = isDraft ? DRAFT_SCALE : 1;
    const image = await definition.renderImage({ language, scale, tempDirectory, getBrowser });
    const byteCount = await writeImage(image, outputPath, definition);
    console.log(`${fileName}  ${Math.round(byteCount / 1024)} KB  ${((Date.now() - startTime) / 1000).toFixed(1)} s`);
    return outputPath;
  } finally {
    await rm(tempDirectory, { recursive: true });
  }
}

/** Returns the written paths. A failed image is reported, sets the exit code and does not stop the batch. */
async function renderFiles(definitions: ImageDefinition[], isDraft: boolean): Promise<string[]> {
  const outputPaths: string[] = [];
  for (const definition of definitions) {
    const languages: Language[] = definition.localized ? ['en', 'zh'] : ['en'];
    try {
      for (const language of languages) outputPaths.push(await renderFile(definition, language, isDraft));
    } catch (error) {
      console.error(`Rendering "${definition.id}" failed:`, error);
      process.exitCode = 1;
    }
  }
  await browser?.close();
  return outputPaths;
}

function findFinalPaths(prefixes: string[]): string[] {
  return prefixes.flatMap((prefix) => globSync(`${prefix}*.webp`, { cwd: FINAL_DIRECTORY, absolute: true }).sort());
}

async function runCommand(): Promise<void> {
  const { values, positionals: selectors } = parseArgs({
    allowPositionals: true,
    options: { draft: { type: 'boolean', default: false }, 'contact-sheet': { type: 'boolean' } },
  });
  if (selectors.length === 0) throw new Error(USAGE);
  const imagePaths = values['contact-sheet']
    ? findFinalPaths(selectors)
    : await renderFiles(selectDefinitions(await loadDefinitions(), selectors), values.draft);
  console.log(await writeContactSheet(imagePaths, `${values.draft ? 'draft' : 'final'}_${selectors[0]}`, SHEET_LAYOUT));
}

runCommand().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
