import { BookingAddressScreen } from '../screens/booking/BookingAddressScreen';
import { BookingSettingsScreen } from '../screens/booking/BookingSettingsScreen';
import { WeeklyHoursScreen } from '../screens/booking/WeeklyHoursScreen';
import { CaldavConnectionScreen } from '../screens/calendar/connections/CaldavConnectionScreen';
import { CalendarConnectionsScreen } from '../screens/calendar/connections/CalendarConnectionsScreen';
import { CalendarOAuthScreen } from '../screens/calendar/connections/CalendarOAuthScreen';
import { EditEventScreen, NewEventScreen } from '../screens/calendar/EventFormScreens';
import { EventScreen } from '../screens/calendar/EventScreen';
import { VideoRoomScreen } from '../screens/video/VideoRoomScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const calendarScreens = (
  <>
    <Stack.Screen name="Event" component={EventScreen} />
    <Stack.Screen name="CalendarConnections" component={CalendarConnectionsScreen} />
    <Stack.Screen name="CalendarOAuth" component={CalendarOAuthScreen} />
    <Stack.Screen name="CaldavConnection" component={CaldavConnectionScreen} />
    <Stack.Screen name="BookingSettings" component={BookingSettingsScreen} />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="NewEvent" component={NewEventScreen} />
      <Stack.Screen name="EditEvent" component={EditEventScreen} />
      <Stack.Screen name="BookingAddress" component={BookingAddressScreen} />
      <Stack.Screen name="WeeklyHours" component={WeeklyHoursScreen} />
      <Stack.Screen name="VideoRoom" component={VideoRoomScreen} />
    </Stack.Group>
  </>
);
