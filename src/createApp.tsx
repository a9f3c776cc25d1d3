import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

const routes = require.context('./app', true, /\.tsx$/);

export function createApp(services: Services): ComponentType {
  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
