import { extractChampionshipCode } from '@vilacopa/engine/lifecycle';
import {
  findRegistrationError,
  getEntryState,
  summarizeEntries,
} from '@vilacopa/engine/registration';
import { buildCompetition } from '../support/builders';

const OPEN_CHAMPIONSHIP = buildCompetition({ status: 'registration', regDeadline: '2027-03-10' });
const buildEntry = (paymentStatus, approval = 'pending') => ({
  paymentStatus,
  approval,
  feeCents: 100,
});

test('an entry at 23:30 in São Paulo on the day of the deadline is in time', () => {
  expect(
    findRegistrationError(OPEN_CHAMPIONSHIP, new Date('2027-03-10T23:30:00-03:00')),
  ).toBeNull();
});

test('an entry at midnight after the deadline is rejected', () => {
  expect(findRegistrationError(OPEN_CHAMPIONSHIP, new Date('2027-03-11T00:00:00-03:00')).code).toBe(
    'deadline_passed',
  );
});

test('a team that paid and was not approved in a full championship is due a refund', () => {
  expect(getEntryState(buildEntry('paid'), { ...OPEN_CHAMPIONSHIP, status: 'ready' })).toBe(
    'refundDue',
  );
});

test('outstanding money excludes rejected teams', () => {
  const entries = [
    buildEntry('paid', 'approved'),
    buildEntry('pending'),
    buildEntry('awaiting_confirmation'),
    buildEntry('pending', 'rejected'),
  ];
  expect(summarizeEntries(entries, OPEN_CHAMPIONSHIP)).toMatchObject({
    receivedCents: 100,
    outstandingCents: 200,
  });
});

test.each([
  [' vkr a27 ', 'VKRA27'],
  ['vilacopa://c/vkra27', 'VKRA27'],
  ['Acompanhe: https://example.com/c/VKRA27/standings?from=chat', 'VKRA27'],
  ['https://example.com/c/VKRA277', null],
  ['VKR', null],
])('extractChampionshipCode(%j) returns %j', (text, expectedCode) => {
  expect(extractChampionshipCode(text)).toBe(expectedCode);
});
