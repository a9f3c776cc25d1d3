import { getOfflineDeadline } from '../offlineDeadline';

test.each([
  ['the next monthly anniversary', '2027-01-10', 1, '2027-03-20', '2027-04-10'],
  ['the next yearly anniversary after a renewal', '2027-01-10', 12, '2028-03-20', '2029-01-10'],
  ['a whole period ahead on an anniversary', '2027-01-10', 1, '2027-02-10', '2027-03-10'],
  ['the last day of a shorter month', '2027-01-31', 1, '2027-02-10', '2027-02-28'],
  ['the 31st again after a shorter month', '2027-01-31', 1, '2027-03-05', '2027-03-31'],
  ['28 February for a yearly plan bought on a leap day', '2028-02-29', 12, '2028-06-01', '2029-02-28'],
  ['three days ahead if the anniversary is sooner', '2027-01-10', 1, '2027-02-09', '2027-02-12'],
])('the deadline is %s', (_description, purchaseDate, periodMonths, currentDate, expectedDate) => {
  expect(getOfflineDeadline(new Date(purchaseDate), periodMonths, new Date(currentDate))).toEqual(
    new Date(expectedDate),
  );
});
