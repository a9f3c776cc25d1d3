import { router, type Href } from 'expo-router';

import { DEV_ACTIONS, type DevActionName } from '../actions';
import type { DevEnvironment } from '../environment';
import { setFault, type Fault } from '../faults';
import { createBrowserEnvironment } from './createBrowserEnvironment';

declare global {
  interface Window {
    /** Set by tools/browser before the page loads. */
    lingerSetup?: { actions: DevActionName[]; faults: Fault[] };
    /** Called by tools/browser while the app runs. */
    lingerControls: {
      setFault(fault: Fault, isActive: boolean): void;
      runAction(name: DevActionName): Promise<unknown>;
      openPath(path: string): void;
    };
  }
}

/** Creates the environment, applies window.lingerSetup and publishes window.lingerControls. */
export async function startBrowserSession(): Promise<DevEnvironment> {
  const environment = await createBrowserEnvironment(new Set());
  window.lingerControls = {
    setFault: (fault, isActive) => setFault(environment.faults, fault, isActive),
    runAction: (name) => DEV_ACTIONS[name].run(environment),
    openPath: (path) => router.navigate(path as Href),
  };
  for (const name of window.lingerSetup?.actions ?? []) await window.lingerControls.runAction(name);
  for (const fault of window.lingerSetup?.faults ?? []) environment.faults.add(fault);
  return environment;
}
