import { getLocalDate } from '@vilacopa/engine/time';

test.each([
  ['America/Sao_Paulo', '2027-01-16'],
  ['Asia/Tokyo', '2027-01-17'],
])('getLocalDate returns the calendar date in %s', (timeZone, expectedDate) => {
  expect(getLocalDate('2027-01-17T00:30:00Z', timeZone)).toBe(expectedDate);
});
