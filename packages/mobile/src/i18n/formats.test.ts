import { initializeI18n } from '.';
import { formatFileSize, formatMoney, formatPhoneNumber, formatRelativeTime } from './formats';

afterEach(() => jest.useRealTimers());

it.each([
  ['en', '2027-01-12T09:32', '09:32'],
  ['en', '2027-01-11T23:59', 'Yesterday'],
  ['en', '2027-01-08T10:00', 'Fri'],
  ['en', '2027-01-04T10:00', '4 Jan'],
  ['fr', '2026-12-24T10:00', '24 déc. 2026'],
])('formats in %s the time %s as "%s" on 12 January 2027', async (language, time, expectedText) => {
  await initializeI18n(language);
  jest.useFakeTimers({ now: new Date('2027-01-12T12:00') });

  expect(formatRelativeTime(time)).toBe(expectedText);
});

it.each([
  ['en', '8400.00', '€8,400'],
  ['fr', '1200.50', '1\u202f200,50\u00a0€'],
])('formats in %s the amount %s as "%s"', async (language, amount, expectedText) => {
  await initializeI18n(language);

  expect(formatMoney(amount, 'EUR')).toBe(expectedText);
});

it('formats a file size with the French unit and decimal separator', async () => {
  await initializeI18n('fr');

  expect(formatFileSize(1.5 * 1024 * 1024)).toBe('1,5 Mo');
});

it.each([
  ['+33639980001', '+33 6 39 98 00 01'],
  ['+442079460958', '+44 20 7946 0958'],
  ['3949', '3949'],
])('formats the phone number %s as "%s"', (phoneNumber, expectedText) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expectedText);
});
