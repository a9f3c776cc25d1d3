import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createBillingService } from '@/lib/billing/billingService';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createStoreClient } from '@/services/device/storeClient';

const deviceServices = createDeviceServices();
const billing = createBillingService(createStoreClient(), deviceServices.database, deviceServices.clock);

registerRootComponent(createApp({ ...deviceServices, billing }));
