import { EditFollowUpScreen } from '../screens/followUps/EditFollowUpScreen';
import { SellingSettingsScreen } from '../screens/followUps/SellingSettingsScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const followUpScreens = (
  <Stack.Group>
    <Stack.Screen name="EditFollowUp" component={EditFollowUpScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="SellingSettings" component={SellingSettingsScreen} />
  </Stack.Group>
);
