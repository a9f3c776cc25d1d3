import { getCourseBadge, getLessonAccess } from '../access';
import { listOfferedProductIds } from '../products';

const course = { productId: 'course_general', freeDays: 3 };
const membership = { id: 'membership', active: true };
const expiredMembership = { id: 'membership', active: false };
const ownership = { id: 'course_general', active: true };
const progress = { completedDays: [5], inProgressDays: [6] };

test.each([
  ['the last free day', 'full', 3, []],
  ['the first paid day', 'locked', 4, []],
  ['a paid day of a member', 'full', 4, [membership]],
  ['a paid day of an owned course', 'full', 4, [ownership]],
  ['a paid day when another course is owned', 'locked', 4, [{ id: 'course_colour', active: true }]],
  ['a new day after expiry', 'locked', 4, [expiredMembership]],
  ['a completed day after expiry', 'full', 5, [expiredMembership]],
  ['a half-done day after expiry', 'record_only', 6, [expiredMembership]],
])('access to %s is %s', (_description, expectedAccess, day, entitlements) => {
  expect(getLessonAccess(course, day, entitlements, progress)).toBe(expectedAccess);
});

test.each([
  ['owned', course, [membership, ownership]],
  ['member', course, [membership]],
  ['freeTrial', course, [expiredMembership]],
  ['locked', { ...course, freeDays: 0 }, []],
])('getCourseBadge returns %s', (expectedBadge, badgeCourse, entitlements) => {
  expect(getCourseBadge(badgeCourse, entitlements)).toBe(expectedBadge);
});

test.each([
  [
    'both plans and the course after expiry',
    [expiredMembership],
    ['membership_yearly', 'membership_monthly', 'course_general'],
  ],
  ['only the course to a member', [membership], ['course_general']],
  ['nothing to the owner of the course', [ownership], []],
])('listOfferedProductIds offers %s', (_description, entitlements, expectedIds) => {
  expect(listOfferedProductIds(course, entitlements)).toEqual(expectedIds);
});
