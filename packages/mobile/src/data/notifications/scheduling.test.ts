import { initializeI18n } from '../../i18n';
import { type DeliveryPolicy, findQuietPeriodEnd } from './deliveryPolicy';
import { buildSchedule, type Reminder } from './scheduling';

const POLICY: DeliveryPolicy = {
  mutedCategories: [],
  hasQuietHours: true,
  quietStart: '21:00',
  quietEnd: '08:00',
  timezone: 'Europe/Paris',
};

function buildReminder(at: string, overrides: Partial<Reminder> = {}): Reminder {
  return { subjectId: at, at: new Date(at), path: 'today', ...overrides };
}

beforeAll(() => initializeI18n('en'));

it.each([
  ['2099-01-10T20:59+01:00', undefined],
  ['2099-01-10T21:00+01:00', '2099-01-11T08:00+01:00'],
  ['2099-01-11T07:59+01:00', '2099-01-11T08:00+01:00'],
  ['2099-01-11T08:00+01:00', undefined],
  ['2027-03-27T23:00+01:00', '2027-03-28T08:00+02:00'],
])('ends the overnight quiet period of %s at %s', (time, expectedEnd) => {
  expect(findQuietPeriodEnd(new Date(time), POLICY)?.getTime()).toBe(
    expectedEnd && Date.parse(expectedEnd),
  );
});

it('is not quiet after a daytime quiet period', () => {
  const policy = { ...POLICY, quietStart: '12:00', quietEnd: '14:00' };

  expect(findQuietPeriodEnd(new Date('2099-01-10T15:00+01:00'), policy)).toBeNull();
});

it('postpones a reminder to the end of quiet hours', () => {
  const [notification] = buildSchedule(
    'briefing',
    [buildReminder('2099-01-11T07:00+01:00')],
    POLICY,
  );

  expect(notification?.at.getTime()).toBe(Date.parse('2099-01-11T08:00+01:00'));
});

it('drops a reminder that quiet hours would postpone past its meeting', () => {
  const reminder = buildReminder('2099-01-11T07:00+01:00', { time: '2099-01-11T07:10+01:00' });

  expect(buildSchedule('meeting', [reminder], POLICY)).toEqual([]);
});

it('drops a reminder in the past', () => {
  expect(buildSchedule('follow_up', [buildReminder('2020-01-11T10:00Z')], POLICY)).toEqual([]);
});

it('keeps interpolation syntax in a subject as text', () => {
  const subject = '{{name}} $t(common:save)';

  const [notification] = buildSchedule(
    'follow_up',
    [buildReminder('2099-01-11T10:00Z', { subject })],
    POLICY,
  );

  expect(notification?.body).toBe(subject);
});
