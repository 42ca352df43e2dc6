import { useFocusEffect } from '@react-navigation/native';
import { startOfMinute } from 'date-fns';
import { useCallback, useState } from 'react';

const CHECK_INTERVAL_MS = 1000;

function getMinuteTimestamp(): number {
  return startOfMinute(new Date()).getTime();
}

/** Returns the current time, and renders again each minute while the screen is focused. */
export function useCurrentMinute(): Date {
  const [timestamp, setTimestamp] = useState(getMinuteTimestamp);
  useFocusEffect(
    useCallback(() => {
      const interval = setInterval(() => setTimestamp(getMinuteTimestamp()), CHECK_INTERVAL_MS);
      return () => clearInterval(interval);
    }, []),
  );
  return new Date(timestamp);
}
