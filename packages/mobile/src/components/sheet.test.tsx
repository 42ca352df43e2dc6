import { Sheet } from '@courlis/ui';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { initializeI18n } from '../i18n';

const WINDOW_HEIGHT = 800;
const KEYBOARD_METRICS = { screenX: 0, screenY: 500, width: 390, height: 300 };

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_METRICS }));
}

async function renderSheet() {
  await initializeI18n('en');
  await renderAsync(
    <GestureHandlerRootView>
      <Portal.Host>
        <Sheet visible title="Send later" onClose={jest.fn()}>
          {null}
        </Sheet>
      </Portal.Host>
    </GestureHandlerRootView>,
  );
  const sheet = await screen.findByLabelText('Send later');
  fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: WINDOW_HEIGHT } } });
  return sheet;
}

it('pads a sheet when the keyboard opens', async () => {
  const sheet = await renderSheet();

  emitKeyboardEvent('keyboardDidShow');

  expect(sheet).toHaveStyle({ paddingBottom: KEYBOARD_METRICS.height });
});

it('closes the top sheet on the Android back button after the bottom one re-renders', async () => {
  await initializeI18n('en');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const closedTitles: string[] = [];
  const closeTopSheet = () => closedTitles.push('Top');
  const buildSheets = (isTopVisible: boolean) => (
    <GestureHandlerRootView>
      <Portal.Host>
        <Sheet visible title="Bottom" onClose={() => closedTitles.push('Bottom')}>
          {null}
        </Sheet>
        <Sheet visible={isTopVisible} title="Top" onClose={closeTopSheet}>
          {null}
        </Sheet>
      </Portal.Host>
    </GestureHandlerRootView>
  );
  await renderAsync(buildSheets(false));
  await screen.rerenderAsync(buildSheets(true));
  await screen.rerenderAsync(buildSheets(true));

  const newestListener = addListener.mock.lastCall?.[1];
  newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(closedTitles).toEqual(['Top']);
});

describe('a sheet that mounts while the keyboard is open', () => {
  beforeEach(() => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_METRICS);
  });

  it('is padded by the height of the keyboard', async () => {
    expect(await renderSheet()).toHaveStyle({ paddingBottom: KEYBOARD_METRICS.height });
  });

  it('loses its padding when the keyboard closes', async () => {
    const sheet = await renderSheet();

    emitKeyboardEvent('keyboardDidHide');

    expect(sheet).toHaveStyle({ paddingBottom: 0 });
  });
});
