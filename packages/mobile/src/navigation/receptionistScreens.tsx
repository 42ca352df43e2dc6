import { CallScreen } from '../screens/calls/CallScreen';
import { ReceptionistNumberScreen } from '../screens/receptionist/ReceptionistNumberScreen';
import { ReceptionistScreen } from '../screens/receptionist/ReceptionistScreen';
import { ReceptionistTextScreen } from '../screens/receptionist/ReceptionistTextScreen';
import { TransferRuleScreen } from '../screens/receptionist/TransferRuleScreen';
import { TransferRulesScreen } from '../screens/receptionist/TransferRulesScreen';
import { TrialCallScreen } from '../screens/receptionist/TrialCallScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const receptionistScreens = (
  <Stack.Group>
    <Stack.Screen name="Receptionist" component={ReceptionistScreen} />
    <Stack.Screen name="ReceptionistNumber" component={ReceptionistNumberScreen} />
    <Stack.Screen
      name="ReceptionistText"
      component={ReceptionistTextScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="TransferRules" component={TransferRulesScreen} />
    <Stack.Screen name="TransferRule" component={TransferRuleScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="TrialCall" component={TrialCallScreen} />
    <Stack.Screen name="Call" component={CallScreen} />
  </Stack.Group>
);
