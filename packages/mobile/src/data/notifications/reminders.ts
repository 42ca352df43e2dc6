/** The reminders that are scheduled on the device, so that they fire while the app is closed. */

import { addDays, parseISO, setHours, startOfDay, subMinutes } from 'date-fns';
import { formatIsoDate } from '../../i18n/formats';
import { convertToInstant, convertToWallClock } from '../../i18n/timezones';
import type { EventResponse, FollowUpResponse } from '../api/generated';
import { useHasFeature } from '../billing';
import { useUpcomingEventsQuery } from '../events';
import { useOpenFollowUpsQuery } from '../followUps';
import { useUserQuery } from '../user';
import { type Reminder, useScheduledNotifications } from './scheduling';

const BRIEFING_HOUR = 7;
const BRIEFING_DAY_COUNT = 14;
const MEETING_LEAD_MINUTES = 10;

function listBriefingReminders(fromTimestamp: number, timezone: string): Reminder[] {
  const firstDay = startOfDay(convertToWallClock(fromTimestamp, timezone));
  return Array.from({ length: BRIEFING_DAY_COUNT }, (_, dayOffset) => {
    const wallClock = setHours(addDays(firstDay, dayOffset), BRIEFING_HOUR);
    return {
      subjectId: formatIsoDate(wallClock),
      at: convertToInstant(wallClock, timezone),
      path: 'today?section=briefing',
    };
  });
}

function listFollowUpReminders(followUps: FollowUpResponse[]): Reminder[] {
  return followUps
    .filter(({ state }) => state === 'pending')
    .map(({ id, dueAt, recipientName, subject }) => ({
      subjectId: id,
      at: parseISO(dueAt),
      path: 'today?section=followUps',
      name: recipientName,
      subject,
    }));
}

function listMeetingReminders(events: EventResponse[]): Reminder[] {
  return events
    .filter(({ allDay, isBusy }) => isBusy && !allDay)
    .map(({ id, start, title, attendeeName }) => ({
      subjectId: id,
      at: subMinutes(start, MEETING_LEAD_MINUTES),
      path: `events/${id}`,
      name: attendeeName,
      subject: title,
      time: start,
    }));
}

export function useReminders(): void {
  const events = useUpcomingEventsQuery().data;
  useScheduledNotifications('meeting', events && listMeetingReminders(events));

  const hasActivePlan = useHasFeature('write');
  // The user is refetched when the app enters the foreground, which extends the briefing's days.
  const { data: user, dataUpdatedAt } = useUserQuery();
  const briefings = user && listBriefingReminders(dataUpdatedAt, user.timezone);
  useScheduledNotifications('briefing', hasActivePlan ? briefings : []);

  const followUps = useOpenFollowUpsQuery().data;
  useScheduledNotifications(
    'follow_up',
    hasActivePlan ? followUps && listFollowUpReminders(followUps) : [],
  );
}
