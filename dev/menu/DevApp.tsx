import { useState, type ReactNode } from 'react';

import { createApp } from '@/createApp';

import { DEV_ACTIONS, type DevActionName } from '../actions';
import type { DevEnvironment } from '../environment';
import { DevMenu } from './DevMenu';

interface DevAppProps {
  environment: DevEnvironment;
  isMenuOpen: boolean;
  onCloseMenu(): void;
}

export function DevApp({ environment, isMenuOpen, onCloseMenu }: DevAppProps): ReactNode {
  const [App, setApp] = useState(() => createApp(environment.services));

  /** A new App component remounts the tree, so that every screen reads the seeded data. */
  async function runAction(name: DevActionName): Promise<void> {
    await DEV_ACTIONS[name].run(environment);
    setApp(() => createApp(environment.services));
    onCloseMenu();
  }

  return (
    <>
      <App />
      {isMenuOpen && <DevMenu faults={environment.faults} onRunAction={runAction} onClose={onCloseMenu} />}
    </>
  );
}
