import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { requireStoreModule } from '../../../modules/store-billing';
import type { StoreClient } from '../storeClient';
import { createAppStoreClient } from './appStoreClient';
import { createPlayStoreClient } from './playStoreClient';
import { systemClock } from './systemClock';

async function isOnline(): Promise<boolean> {
  const { isConnected } = await getNetworkStateAsync();
  return isConnected === true;
}

export function createStoreClient(): StoreClient {
  const client =
    Platform.OS === 'ios'
      ? createAppStoreClient(requireStoreModule())
      : createPlayStoreClient(requireStoreModule(), systemClock);
  return { ...client, isOnline };
}
