import type { Services } from '@/services/services';

import type { FakeStore } from './billing.fake';
import type { Faults } from './faults';

/** The app's services, with the handles that the dev menu, the seeds and the tests use to control the fakes. */
export interface DevEnvironment {
  services: Services;
  faults: Faults;
  store: FakeStore;
  /** Returns the URI of an image that seeds can import as a learner's photo. Any index is valid. */
  getSampleImageUri(index: number): Promise<string>;
}
