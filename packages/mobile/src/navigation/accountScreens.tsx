import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { DeleteAccountScreen } from '../screens/privacy/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RegionalSettingsScreen } from '../screens/profile/RegionalSettingsScreen';
import { SecurityScreen } from '../screens/security/SecurityScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="RegionalSettings" component={RegionalSettingsScreen} />
    <Stack.Screen name="Security" component={SecurityScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
