import { screen } from '@testing-library/react-native';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry } from '../../dev/seed/journal';
import { seedLearnerData } from '../utils/learnerData';
import { renderApp } from '../utils/renderApp';

const PATHS = [
  '/',
  '/cases',
  '/camera',
  '/journal',
  '/course/general',
  '/lesson/general-v1-day-1',
  '/lesson/general-v1-day-2',
  '/lesson/general-v1-day-3/record',
  '/lesson/general-v1-day-3/complete',
  `/case/${catalogue.listCases()[0].id}`,
  '/entry/ENTRY_ID',
  '/entry/DRAFT_ID/edit',
  '/work/general-v1-day-3',
  '/work/general-v1-day-3/history',
  '/work/general-v1-day-3/version/1',
  '/learning',
  '/term/hard-light',
  '/preference/light',
  '/paywall?courseId=general',
  '/settings',
  '/privacy',
];

/** Finds controls by their handlers, so that one without a role is still found. */
function findControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      props.accessible !== false &&
      Boolean(props.onClick ?? props.onPress ?? props.onChangeText),
  );
}

function hasRoleAndName({ type, props }) {
  const hasRole = type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
  return hasRole && Boolean(props['aria-label'] ?? props.accessibilityLabel ?? (type === 'Text' && props.children));
}

test.each(PATHS)('every control of %s has a role and a name', async (path) => {
  const environment = createNodeEnvironment();
  await seedLearnerData(environment);
  const entry = await seedEntry(environment);
  await renderApp(path.replace('ENTRY_ID', entry.id).replace('DRAFT_ID', await seedDraft(environment)), environment);
  const controls = findControls();
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter((control) => !hasRoleAndName(control)).map(({ props }) => Object.keys(props))).toEqual([]);
});
