import { SearchScreen } from '../screens/search/SearchScreen';
import { AttachmentScreen } from '../screens/thread/AttachmentScreen';
import { ThreadScreen } from '../screens/thread/ThreadScreen';
import { Stack } from './stack';

export const inboxScreens = (
  <Stack.Group>
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="Attachment" component={AttachmentScreen} />
    <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
