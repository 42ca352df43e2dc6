import { layOutDay } from './geometry';

const DAY = new Date(2027, 0, 12);

function buildTimes(startHour: number, endHour: number) {
  const toInstant = (hour: number) => new Date(2027, 0, 12, hour).toISOString();
  return { start: toInstant(startHour), end: toInstant(endHour), allDay: false };
}

function listColumns(...events: ReturnType<typeof buildTimes>[]) {
  return layOutDay(events, DAY).map(({ columnIndex, columnCount }) => [columnIndex, columnCount]);
}

it('reuses a free column within a cluster of overlapping events', () => {
  expect(listColumns(buildTimes(9, 12), buildTimes(9, 10), buildTimes(10, 11))).toEqual([
    [0, 2],
    [1, 2],
    [1, 2],
  ]);
});

it('gives consecutive events the full width', () => {
  expect(listColumns(buildTimes(9, 10), buildTimes(10, 11))).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

it('clips an overnight event to the day', () => {
  expect(layOutDay([buildTimes(-2, 1)], DAY)).toMatchObject([{ startMinute: 0, endMinute: 60 }]);
});

it('omits an event that ended at midnight', () => {
  expect(layOutDay([buildTimes(-2, 0)], DAY)).toEqual([]);
});
