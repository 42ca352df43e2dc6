import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { MediaPermission } from '../../runtime/services';

const ROOM_URL = 'https://api.courlis.example/meet/token';

async function openRoom(deniedPermission?: MediaPermission) {
  const services = createFakeServices();
  services.mediaPermissions.request = async (permission) => permission !== deniedPermission;
  await renderScreen(services, 'VideoRoom', { url: ROOM_URL, title: 'Kick-off' });
}

it('opens the room with the user’s name once both permissions are granted', async () => {
  await openRoom();

  expect(await screen.findByLabelText('Video room')).toHaveProp('source', {
    uri: `${ROOM_URL}#name=Alex%20Vidal`,
  });
});

it('joins with audio only when the camera is denied', async () => {
  await openRoom('camera');

  await pressButton('Join with audio only');

  expect(screen.getByLabelText('Video room').props.source.uri).toContain('&audioOnly');
});

it('offers Settings when the microphone is denied', async () => {
  await openRoom('microphone');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('closes when the user leaves the meeting', async () => {
  await openRoom();

  await fireEventAsync(await screen.findByLabelText('Video room'), 'message', 'left');

  expect(screen.queryByText('Kick-off')).toBeNull();
});
