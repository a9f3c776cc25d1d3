import { catalogue } from '../../../dev/node/contentLoader';
import type { AppPage } from '../../browser/appPage';
import { dragPointer } from '../../browser/dragPointer';
import { openLessonPage } from '../../browser/openLessonPage';
import type { Scenario } from '../scenario';

function dragFirstSlider({ page }: AppPage, offsetX: number): Promise<void> {
  return dragPointer(page.getByRole('slider').first(), { x: offsetX, y: 0 });
}

async function holdButton({ page }: AppPage, name: string): Promise<void> {
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
}

export default [
  {
    name: 'interactive-sequence',
    hasVariants: true,
    async run(app, captureScreen) {
      await openLessonPage(app, 'general-v1-day-3', 'image_sequence');
      await captureScreen('initial');
      await dragFirstSlider(app, 50);
      await captureScreen('changed');
    },
  },
  {
    name: 'interactive-crop',
    hasVariants: true,
    async run(app, captureScreen) {
      await openLessonPage(app, 'general-v1-day-1', 'crop_editor');
      await captureScreen('initial');
      await app.pressControl('radio', /4:5/);
      const frame = app.page.getByRole('img', { name: app.t('interactive.cropFrame'), exact: true });
      await dragPointer(frame, { x: 30, y: -40 });
      await captureScreen('changed');
      await app.pressButton(app.t('interactive.showResult'));
      await captureScreen('result');
    },
  },
  {
    name: 'interactive-color',
    hasVariants: true,
    actions: ['becomeMember'],
    async run(app, captureScreen) {
      await openLessonPage(app, 'colour-v1-day-6', 'color_editor');
      await captureScreen('initial');
      await dragFirstSlider(app, 110);
      await captureScreen('changed');
      await holdButton(app, app.t('interactive.holdToIsolate'));
      await captureScreen('isolated');
    },
  },
  {
    name: 'interactive-typography',
    hasVariants: true,
    actions: ['becomeMember'],
    async run(app, captureScreen) {
      await openLessonPage(app, 'typography-v1-day-7', 'typography_editor');
      await dragFirstSlider(app, 60);
      await app.pressControl('radio', new RegExp(app.t('interactive.bold')));
      await captureScreen('changed');
      await holdButton(app, app.t('interactive.holdToCompare'));
      await captureScreen('comparing');
    },
  },
  {
    name: 'interactive-composition',
    hasVariants: true,
    actions: ['becomeMember'],
    async run(app, captureScreen) {
      const page = await openLessonPage(app, 'visual-story-v1-day-14', 'composition_editor');
      await captureScreen('initial');
      const name = catalogue.getSprite(page.addableSpriteIds[0]).label[app.language];
      await app.pressControl('radio', app.t('interactive.panel', { number: 2 }));
      await app.pressButton(app.t('interactive.addSprite', { name }));
      await captureScreen('selected');
      await app.pressButton(app.t('interactive.keepAsPhoto'));
      await app.page.getByText(app.t('interactive.kept', { count: page.panels.length })).waitFor();
      await captureScreen('kept');
    },
  },
] satisfies Scenario[];
