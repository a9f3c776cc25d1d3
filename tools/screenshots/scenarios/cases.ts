import { catalogue } from '../../../dev/node/contentLoader';
import type { Scenario } from '../scenario';

export default [
  {
    name: 'cases',
    hasVariants: true,
    path: '/cases',
    async run(app, captureScreen) {
      const [designCase] = catalogue.listCases();
      await captureScreen('list');
      await app.pressControl('radio', app.t('cases.pattern'));
      await captureScreen('filtered');
      await app.openPath(`/case/${designCase.id}`);
      await captureScreen('detail');
      await app.pressButton(catalogue.getImage(designCase.imageId).description[app.language]);
      await captureScreen('viewer');
      await app.pressButton(app.t('common.close'));
      await app.pressButton(designCase.details[0].text[app.language]);
      await captureScreen('located');
      await app.pressButton(app.t('cases.showBreakdown'));
      await app.page.getByText(app.t('cases.tryNearby')).scrollIntoViewIfNeeded();
      await captureScreen('breakdown');
    },
  },
] satisfies Scenario[];
