import { convertToInstant, convertToWallClock } from './timezones';

it('converts an instant to the wall-clock time of a zone', () => {
  expect(convertToWallClock('2027-07-01T22:30:00Z', 'Europe/Paris')).toEqual(
    new Date(2027, 6, 2, 0, 30),
  );
});

it('converts a wall-clock time with the offset that follows a clock change', () => {
  expect(convertToInstant(new Date(2027, 2, 28, 7), 'Europe/Paris')).toEqual(
    new Date('2027-03-28T05:00:00Z'),
  );
});

it('uses the time zone of the device in place of an unsupported one', () => {
  const date = new Date(2027, 0, 4, 9);

  expect(convertToWallClock(date, 'Unknown/Zone')).toEqual(date);
  expect(convertToInstant(date, 'Unknown/Zone')).toEqual(date);
});
