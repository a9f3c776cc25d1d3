import { pageSchema } from '@/lib/catalogue/schemas/pages';

function createText(en) {
  return { en, zh: en };
}

function createPage(kind, fields) {
  return pageSchema.parse({ id: 'try', kind, title: createText('A title'), body: createText('A prompt.'), ...fields });
}

const canvas = { width: 400, height: 400 };

export const sequencePage = createPage('image_sequence', {
  controlLabel: createText('Light'),
  frames: ['Dawn', 'Noon', 'Dusk'].map((name) => ({
    imageId: `fixture_${name.toLowerCase()}`,
    label: createText(name),
  })),
});

export const cropPage = createPage('crop_editor', { imageId: 'fixture_street', aspectRatios: ['1:1', '16:9', '9:16'] });

export const colorPage = createPage('color_editor', {
  canvas,
  parts: [
    { id: 'wall', label: createText('Wall'), color: '#7f9f9a' },
    { id: 'rug', label: createText('Rug'), color: '#9a6a5a' },
  ],
  shapes: [
    { path: 'M0 0H400V400H0Z', fill: 'wall' },
    { path: 'M0 0H50V400H0Z', fill: 'wall', lightnessOffset: -0.1 },
    { path: 'M100 300H300V400H100Z', fill: 'rug', areaScaling: { origin: { x: 200, y: 400 }, axis: 'both' } },
  ],
  controls: [
    { label: createText('Wall lightness'), partIds: ['wall'], channel: 'lightness', min: 0.2, max: 0.9 },
    { label: createText('Wall saturation'), partIds: ['wall'], channel: 'saturation', min: 0, max: 0.3 },
    { label: createText('Both hues'), partIds: ['rug', 'wall'], channel: 'hue', min: 300, max: 500 },
    { label: createText('Rug size'), partIds: ['rug'], channel: 'area', min: 1, max: 4 },
  ],
});

export const typographyPage = createPage('typography_editor', {
  canvas,
  backgroundColor: '#ffffff',
  padding: 20,
  blocks: [
    { id: 'title', text: createText('Plant sale'), color: '#000000', fontSize: 20 },
    { id: 'time', text: createText('Saturday'), color: '#000000', fontSize: 14, textAlign: 'right' },
  ],
  controls: [
    { label: createText('Title size'), blockIds: ['title'], property: 'fontSize', min: 10, max: 60 },
    { label: createText('Alignment'), blockIds: ['title', 'time'], property: 'textAlign' },
  ],
});

export const compositionPage = createPage('composition_editor', {
  canvas,
  panels: [
    { backgroundColor: '#ffffff', items: [{ spriteId: 'fixture-bear', x: 200, y: 200, scale: 2 }] },
    { backgroundColor: '#000000', items: [] },
  ],
  palette: [{ color: '#ff0000', label: createText('Red') }],
  addableSpriteIds: ['fixture-mouse'],
});

/** Returns the image record or sprite at contentPath if the pages above refer to it. */
export function findFixtureFile(contentPath) {
  if (/^\.\/images\/fixture_\w+\.json$/.test(contentPath)) {
    const focalPoint = { x: 0.5, y: 0.5 };
    const description = createText(/fixture_\w+/.exec(contentPath)[0]);
    return { width: 1000, height: 1000, focalPoint, description, sourceKind: 'render', credit: 'Linger' };
  }
  const spriteName = /^\.\/sprites\/fixture-(\w+)\.json$/.exec(contentPath)?.[1];
  const shapes = [{ path: 'M0 0H100V50H0Z' }];
  return spriteName && { width: 100, height: 50, label: createText(spriteName), shapes, defaultColor: '#000000' };
}
