import type { TFunction } from 'i18next';
import type { Browser, Page } from 'playwright-core';

import type { ColorScheme } from '@/design/tokens';
import type { Language } from '@/lib/catalogue/schemas/primitives';
import { createI18n } from '@/lib/i18n/i18n';

import type { DevActionName } from '../../dev/actions';
import type { Fault } from '../../dev/faults';

const DEVICES = {
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  wideTablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

/** The first load waits for the bundler. */
const LOAD_TIMEOUT_MS = 420_000;
/** Longer than a transition and than the double-tap interval. */
const SETTLE_DURATION_MS = 450;

export interface AppPageOptions {
  path?: string;
  device?: keyof typeof DEVICES;
  language?: Language;
  colorScheme?: ColorScheme;
  pixelRatio?: number;
  /** Run before the app first renders. */
  actions?: DevActionName[];
  /** Activated after `actions`. */
  faults?: Fault[];
}

export interface AppPage {
  page: Page;
  language: Language;
  t: TFunction;
  /** Console errors and uncaught exceptions. */
  errors: string[];
  /** URLs of requests to any host other than localhost. */
  externalRequests: string[];
  /** A string `name` must match the whole accessible name. */
  pressControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Promise<void>;
  pressButton(name: string | RegExp): Promise<void>;
  openPath(path: string): Promise<void>;
  runAction(name: DevActionName): Promise<void>;
  setFault(fault: Fault, isActive: boolean): Promise<void>;
  /** Waits until transitions have ended and visible images have loaded. */
  waitUntilSettled(): Promise<void>;
}

/** Opens a fresh install of the app in its own browser context. */
export async function openAppPage(browser: Browser, serverUrl: string, options: AppPageOptions): Promise<AppPage> {
  const { path = '/', device = 'phone', language = 'en', colorScheme = 'light', actions = [], faults = [] } = options;
  const { insets, viewport } = DEVICES[device];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: options.pixelRatio,
    colorScheme,
    locale: language === 'zh' ? 'zh-CN' : 'en-GB',
  });
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const app: AppPage = {
    page,
    language,
    t: createI18n(language).t,
    errors: [],
    externalRequests: [],
    async pressControl(role, name) {
      await page.getByRole(role, { name, exact: true }).last().click();
      await app.waitUntilSettled();
    },
    pressButton: (name) => app.pressControl('button', name),
    async openPath(newPath) {
      await page.evaluate((value) => window.lingerControls.openPath(value), newPath);
      await app.waitUntilSettled();
    },
    async runAction(name) {
      await page.evaluate((value) => window.lingerControls.runAction(value), name);
    },
    setFault: (fault, isActive) =>
      page.evaluate((value) => window.lingerControls.setFault(value.fault, value.isActive), { fault, isActive }),
    async waitUntilSettled() {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.waitForFunction(() =>
        Array.from(document.images).every((image) => {
          const { top, bottom, left, right } = image.getBoundingClientRect();
          return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
        }),
      );
    },
  };

  page.on('pageerror', (error) => app.errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && app.errors.push(message.text()));
  page.context().on('request', (request) => {
    if (!['localhost', ''].includes(new URL(request.url()).hostname)) app.externalRequests.push(request.url());
  });
  // Without the hot-reload socket, saving a file cannot reload a page in the middle of a flow.
  await page.routeWebSocket(/\/hot$/, () => undefined);
  await page.addInitScript(
    (setup) => {
      if (!sessionStorage.getItem('isSetupApplied')) window.lingerSetup = setup;
      sessionStorage.setItem('isSetupApplied', 'true');
    },
    { actions, faults },
  );
  await page.goto(serverUrl + path, { timeout: LOAD_TIMEOUT_MS });
  await Promise.race([
    page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: LOAD_TIMEOUT_MS }),
    page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
  ]);
  await app.waitUntilSettled();
  return app;
}
