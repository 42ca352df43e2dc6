import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSessionStore } from '../runtime/sessionStore';

/** Opens Connect mailbox over the tabs after the sign-in that created the account. */
export function useOnboardingRedirect(): void {
  const navigation = useNavigation();
  const isNewUser = useSessionStore((state) => state.isNewUser);
  useEffect(() => {
    if (isNewUser) {
      navigation.navigate('ConnectMailbox');
    }
  }, [isNewUser, navigation]);
}
