import type { ReactNode } from 'react';
import { useSessionStore } from '../runtime/sessionStore';
import { ConnectorFormScreen } from '../screens/connectors/ConnectorFormScreen';
import { VideoRoomScreen } from '../screens/video/VideoRoomScreen';
import { AccountEffects } from './AccountEffects';
import { accountScreens } from './accountScreens';
import { aiScreens } from './aiScreens';
import { authScreens } from './authScreens';
import { calendarScreens } from './calendarScreens';
import { composeScreens } from './composeScreens';
import { crmScreens } from './crmScreens';
import { followUpScreens } from './followUpScreens';
import { inboxScreens } from './inboxScreens';
import { letterScreens } from './letterScreens';
import { mailboxScreens } from './mailboxScreens';
import { receptionistScreens } from './receptionistScreens';
import { SignedInEffects } from './SignedInEffects';
import { MODAL_OPTIONS, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {crmScreens}
    {calendarScreens}
    {followUpScreens}
    <Stack.Screen name="VideoRoom" component={VideoRoomScreen} options={MODAL_OPTIONS} />
    {mailboxScreens}
    {accountScreens}
    {inboxScreens}
    {composeScreens}
    {aiScreens}
    {letterScreens}
    {receptionistScreens}
    <Stack.Screen name="ConnectorForm" component={ConnectorFormScreen} options={MODAL_OPTIONS} />
  </>
);

export function RootNavigator(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? signedInScreens : authScreens}
      </Stack.Navigator>
      {isSignedIn && <SignedInEffects />}
      {isSignedIn && <AccountEffects />}
    </>
  );
}
