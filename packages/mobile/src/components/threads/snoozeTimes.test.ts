import { listSnoozePresets } from './snoozeTimes';

it('offers two times today in the morning', () => {
  expect(listSnoozePresets(new Date('2027-01-05T09:20'))).toEqual([
    { name: 'laterToday', time: new Date('2027-01-05T12:00') },
    { name: 'thisEvening', time: new Date('2027-01-05T18:00') },
    { name: 'tomorrow', time: new Date('2027-01-06T08:00') },
    { name: 'nextWeek', time: new Date('2027-01-11T08:00') },
  ]);
});

it('offers two different Mondays on a Sunday evening', () => {
  expect(listSnoozePresets(new Date('2027-01-10T20:00'))).toEqual([
    { name: 'tomorrow', time: new Date('2027-01-11T08:00') },
    { name: 'nextWeek', time: new Date('2027-01-18T08:00') },
  ]);
});

it('offers no time in the night', () => {
  expect(listSnoozePresets(new Date('2027-01-05T00:20'))[0]?.name).toBe('thisEvening');
});
