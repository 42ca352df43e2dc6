import '../../dev/testing/nativeLibraryMocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeWebView } from './NativeWebView';

const ROOM_URL = 'https://api.courlis.example/rooms/1';

function getWebView() {
  return screen.getByLabelText('Room');
}

beforeEach(() => {
  render(<NativeWebView label="Room" source={{ uri: `${ROOM_URL}#name=Alex` }} />);
});

it('loads its source with any fragment', () => {
  expect(fireEvent(getWebView(), 'shouldStartLoadWithRequest', { url: ROOM_URL })).toBe(true);
});

it('blocks navigation to another URL', () => {
  expect(
    fireEvent(getWebView(), 'shouldStartLoadWithRequest', { url: 'https://other.example/' }),
  ).toBe(false);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'remounts the page after %s',
  (eventName) => {
    const killedWebView = getWebView();

    fireEvent(killedWebView, eventName);

    expect(getWebView() === killedWebView).toBe(false);
  },
);
