const LONG_PRESS_MS = 250;

/** On a phone, a touch that moves after a long press drags. A browser would scroll instead. */
export function preventScrollAfterLongPress(): void {
  let startTime = 0;
  let isLongPress: boolean | undefined;
  document.addEventListener(
    'touchstart',
    (event) => {
      startTime = event.timeStamp;
      isLongPress = undefined;
    },
    { capture: true },
  );
  document.addEventListener(
    'touchmove',
    (event) => {
      isLongPress ??= event.timeStamp - startTime > LONG_PRESS_MS;
      if (isLongPress && event.cancelable) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
}
