import type { ReactNode } from 'react';
import { useSessionStore } from '../runtime/sessionStore';
import { accountScreens } from './accountScreens';
import { aiScreens } from './aiScreens';
import { authScreens } from './authScreens';
import { calendarScreens } from './calendarScreens';
import { composeScreens } from './composeScreens';
import { crmScreens } from './crmScreens';
import { followUpScreens } from './followUpScreens';
import { inboxScreens } from './inboxScreens';
import { integrationScreens } from './integrationScreens';
import { letterScreens } from './letterScreens';
import { mailboxScreens } from './mailboxScreens';
import { receptionistScreens } from './receptionistScreens';
import { SignedInEffects } from './SignedInEffects';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {crmScreens}
    {calendarScreens}
    {followUpScreens}
    {mailboxScreens}
    {accountScreens}
    {inboxScreens}
    {composeScreens}
    {aiScreens}
    {integrationScreens}
    {letterScreens}
    {receptionistScreens}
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
    </>
  );
}
