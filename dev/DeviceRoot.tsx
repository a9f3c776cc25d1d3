import { registerDevMenuItems } from 'expo-dev-client';
import { Storage } from 'expo-sqlite/kv-store';
import { useEffect, useState, type ReactNode } from 'react';

import { createBillingService } from '@/lib/billing/billingService';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { openSqliteConnection } from '@/services/device/sqliteConnection';

import { createFakeStore } from './billing.fake';
import { createFaultyDatabase } from './database.fake';
import type { DevEnvironment } from './environment';
import type { Faults } from './faults';
import { DevApp } from './menu/DevApp';
import { getBundledSampleUri } from './sampleImages';

function createDeviceEnvironment(): DevEnvironment {
  const faults: Faults = new Set();
  const database = createFaultyDatabase(openSqliteConnection, faults);
  const deviceServices = createDeviceServices();
  const store = createFakeStore(deviceServices.clock, faults, {
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });
  const billing = createBillingService(store, database, deviceServices.clock);
  return {
    faults,
    store,
    getSampleImageUri: (index) => getBundledSampleUri(deviceServices.catalogue, index),
    services: { ...deviceServices, database, billing },
  };
}

const environment = createDeviceEnvironment();

/** On a phone, the dev menu opens from an item in the development build's own menu. */
export default function DeviceRoot(): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Linger seeds and faults', callback: () => setIsMenuOpen(true), shouldCollapse: true },
    ]);
  }, []);
  return <DevApp environment={environment} isMenuOpen={isMenuOpen} onCloseMenu={() => setIsMenuOpen(false)} />;
}
