import type { Services } from '@/services/services';

import type { FakeStore } from './billing.fake';
import type { Faults } from './faults';

/** The app's services, with the handles that the dev menu, the seeds and the tests use to control the fakes. */
export interface DevEnvironment {
  services: Services;
  faults: Faults;
  store: FakeStore;
}
