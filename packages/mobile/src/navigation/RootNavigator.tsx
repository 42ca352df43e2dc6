import type { ReactNode } from 'react';
import { useSessionStore } from '../runtime/sessionStore';
import { authScreens } from './authScreens';
import { composeScreens } from './composeScreens';
import { crmScreens } from './crmScreens';
import { inboxScreens } from './inboxScreens';
import { mailboxScreens } from './mailboxScreens';
import { SignedInEffects } from './SignedInEffects';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {crmScreens}
    {mailboxScreens}
    {inboxScreens}
    {composeScreens}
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
