import { loadBundledContent } from '@/services/device/bundledContent';

import type { DevEnvironment } from './environment';
import { createFixtureCatalogue } from './fixtureCatalogue';
import { seedDraft, seedJournal, seedLongJournal } from './seed/journal';
import { seedAnsweredLesson, seedCompletedDays } from './seed/lessons';
import { seedWork } from './seed/works';

interface DevAction {
  label: string;
  run(environment: DevEnvironment): Promise<unknown>;
}

/** Seeds and events that the dev menu offers and that screenshots and e2e flows request by name. */
export const DEV_ACTIONS = {
  reachReflection: {
    label: 'General plan: day 1 at its reflection',
    run: ({ services }) => seedAnsweredLesson(services, 'general', 1, { stepId: 'reflection' }),
  },
  reachSelfCheck: {
    label: 'General plan: day 4 at its self-check',
    run: ({ services }) => seedAnsweredLesson(services, 'general', 4, { stepId: 'exercise' }),
  },
  completeTwoDays: {
    label: 'General plan: two days done',
    run: ({ services }) => seedCompletedDays(services, 'general', 2),
  },
  completeFreeDays: {
    label: 'General plan: free days done',
    run: ({ services }) => seedCompletedDays(services, 'general', 3),
  },
  completeGeneralPlan: {
    label: 'General plan: finished',
    run: ({ services }) => seedCompletedDays(services, 'general', services.catalogue.listCourses()[0].dayCount),
  },
  startThreeCourses: {
    label: 'Three courses in progress',
    async run({ services }) {
      for (const course of services.catalogue.listCourses().slice(0, 3).reverse())
        await seedCompletedDays(services, course.id, 2);
    },
  },
  completeEveryCourse: {
    label: 'Every course finished',
    async run({ services }) {
      for (const course of services.catalogue.listCourses())
        await seedCompletedDays(services, course.id, course.dayCount);
    },
  },
  createWork: {
    label: 'General plan: a work with two versions',
    run: (environment) => seedWork(environment),
  },
  fillWorkHistory: {
    label: 'General plan: a work with 50 versions',
    run: (environment) => seedWork(environment, 50),
  },
  publishVersionTwo: {
    label: 'Publish version 2 of the general plan',
    async run({ services }) {
      services.catalogue = createFixtureCatalogue(loadBundledContent);
    },
  },
  crashApp: {
    label: 'Crash on the next image',
    async run({ services }) {
      services.catalogue = {
        ...services.catalogue,
        getImageSource() {
          throw new Error('action=crashApp');
        },
      };
    },
  },
  fillJournal: { label: 'Journal: six stamps', run: seedJournal },
  fillLongJournal: { label: 'Journal: 100 stamps', run: (environment) => seedLongJournal(environment, 100) },
  fillLargeJournal: { label: 'Journal: 1,000 stamps', run: (environment) => seedLongJournal(environment, 1000) },
  fillHugeJournal: { label: 'Journal: 10,000 stamps', run: (environment) => seedLongJournal(environment, 10_000) },
  leaveJournalDraft: {
    label: 'Journal: an unfinished stamp',
    run: (environment) => seedDraft(environment, { note: 'The shadow is' }),
  },
  becomeMember: {
    label: 'Store: become a member',
    run: ({ services }) => services.billing.purchase('membership_yearly'),
  },
  approvePurchases: {
    label: 'Store: approve pending purchases',
    run: async ({ store }) => store.approvePendingPurchases(),
  },
  expireMembership: {
    label: 'Store: expire the membership',
    run: async ({ store }) => store.expireSubscriptions(),
  },
  refundPurchases: {
    label: 'Store: refund every purchase',
    run: async ({ store }) => store.refundPurchases(),
  },
} satisfies Record<string, DevAction>;

export type DevActionName = keyof typeof DEV_ACTIONS;
