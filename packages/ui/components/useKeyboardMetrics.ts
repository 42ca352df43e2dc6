import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, type KeyboardMetrics } from 'react-native';

/** Returns the keyboard's frame while it is visible. iOS reports it before its animation. */
export function useKeyboardMetrics(): KeyboardMetrics | undefined {
  const [metrics, setMetrics] = useState(Keyboard.isVisible() ? Keyboard.metrics() : undefined);
  useEffect(() => {
    const handleShow = (event: KeyboardEvent): void => setMetrics(event.endCoordinates);
    const handleHide = (): void => setMetrics(undefined);
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        handleShow(event);
      }),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return metrics;
}
