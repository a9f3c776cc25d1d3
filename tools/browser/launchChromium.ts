import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** Launches the `chromium` executable on PATH in headless mode. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: await which('chromium'), args: OFFLINE_ARGUMENTS });
}
