import { fileURLToPath, pathToFileURL } from 'node:url';
import path from 'node:path';
import { globSync } from 'tinyglobby';

/** Each family is installed as @fontsource/<family in kebab case>, under the SIL Open Font License. */
const FONT_FAMILIES = [
  'Source Serif 4',
  'Playfair Display',
  'Inter',
  'Jost',
  'Oswald',
  'IBM Plex Mono',
  'Dancing Script',
  'Noto Serif SC',
  'Noto Sans SC',
  'LXGW WenKai',
];

/** CSS font-family values. Each Latin family falls back to a matching Chinese one. */
export const FONTS = {
  serif: "'Source Serif 4', 'Noto Serif SC'",
  display: "'Playfair Display', 'Noto Serif SC'",
  grotesque: "'Inter', 'Noto Sans SC'",
  geometric: "'Jost', 'Noto Sans SC'",
  condensed: "'Oswald', 'Noto Sans SC'",
  mono: "'IBM Plex Mono', 'Noto Sans SC'",
  script: "'Dancing Script', 'LXGW WenKai'",
  song: "'Noto Serif SC'",
  hei: "'Noto Sans SC'",
  kai: "'LXGW WenKai'",
};

function findStylesheets(family: string): string[] {
  const packageName = `@fontsource/${family.toLowerCase().replaceAll(' ', '-')}`;
  return globSync('[1-9]00{,-italic}.css', {
    cwd: path.dirname(fileURLToPath(import.meta.resolve(packageName))),
    absolute: true,
  });
}

/** Returns <link> elements for every weight and style of the font families that markup names. */
export function createFontLinks(markup: string): string {
  return FONT_FAMILIES.filter((family) => markup.includes(family))
    .flatMap(findStylesheets)
    .map((stylesheetPath) => `<link rel="stylesheet" href="${pathToFileURL(stylesheetPath)}">`)
    .join('');
}
