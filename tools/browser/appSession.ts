import { openAppPage, type AppPage, type AppPageOptions } from './appPage';
import { startDevServer } from './devServer';
import { launchChromium } from './launchChromium';

export interface AppSession {
  openApp(options?: AppPageOptions): Promise<AppPage>;
  closeSession(): Promise<void>;
}

/** Starts the dev server, with serverArguments passed to `expo start`, and Chromium. */
export async function startAppSession(serverArguments?: string[]): Promise<AppSession> {
  const server = await startDevServer(serverArguments);
  const browser = await launchChromium();
  return {
    openApp: (options = {}) => openAppPage(browser, server.url, options),
    async closeSession() {
      await browser.close();
      server.stopServer();
    },
  };
}
