import type { Scenario } from '../scenario';

const PAYWALL_PATH = '/paywall?lessonId=general-v1-day-4';

export default [
  {
    name: 'paywall',
    hasVariants: true,
    path: PAYWALL_PATH,
    async run(app, captureScreen) {
      await captureScreen('plans');
      await app.pressControl('radio', new RegExp(app.t('paywall.course')));
      await captureScreen('course');
      await app.pressButton(app.t('legal.terms'));
      await captureScreen('terms');
      await app.pressButton(app.t('common.close'));
      await app.pressButton(app.t('legal.privacy'));
      await captureScreen('privacy');
    },
  },
  {
    name: 'paywall-errors',
    path: PAYWALL_PATH,
    faults: ['offline'],
    async run(app, captureScreen) {
      await captureScreen('no-prices');
      await app.pressButton(app.t('paywall.subscribe'));
      await captureScreen('offline');
      await app.setFault('offline', false);
      await app.pressButton(app.t('common.retry'));
      for (const fault of ['purchaseRefused', 'purchaseCancelled', 'purchasePending', 'storeSlow'] as const) {
        await app.setFault(fault, true);
        await app.pressButton(app.t('paywall.subscribe'));
        await captureScreen(fault);
        await app.setFault(fault, false);
      }
      await app.page.getByText(app.t('paywall.timeoutError')).waitFor();
      await captureScreen('timeout');
    },
  },
  {
    name: 'paywall-slow',
    path: '/paywall',
    faults: ['storeSlow'],
    async run(app, captureScreen) {
      await captureScreen('loading-prices');
      await app.pressButton(app.t('paywall.restore'));
      await captureScreen('restoring');
    },
  },
  {
    name: 'paywall-plans-only',
    path: '/paywall',
    async run(app, captureScreen) {
      await app.pressButton(app.t('paywall.restore'));
      await captureScreen('nothing-to-restore');
      await app.pressButton(app.t('paywall.subscribe'));
      await captureScreen('subscribed');
    },
  },
  {
    name: 'paywall-member',
    path: '/paywall?courseId=general',
    actions: ['becomeMember'],
    async run(app, captureScreen) {
      await captureScreen('buy-to-keep');
      await app.openPath('/lesson/general-v1-day-4');
      await app.pressButton(app.t('lesson.continue'));
      await app.runAction('expireMembership');
      await captureScreen('relocked');
      await app.openPath('/paywall?courseId=general');
      await app.pressControl('radio', new RegExp(app.t('paywall.course')));
      await app.pressButton(app.t('paywall.buyFor', { price: '$9.99' }));
      await captureScreen('owned');
    },
  },
] satisfies Scenario[];
