import { callApi, createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { countDecodedFrames, createVideoMeeting, joinRoom } from '../support/video';

test('video room', async ({ app, page, context, t }) => {
  const account = await createAccount();
  await callApi(account, 'PATCH /user', { name: 'Alex Vidal' });
  const { id, videoRoom } = await createVideoMeeting(account);
  await app.open(account, `/events/${id}`);
  await app.getButton(t('calendar:joinCall')).click();
  await app.capture('video-microphone-denied', app.getText(t('video:microphoneDenied.title')));

  await context.grantPermissions(['microphone']);
  await app.getButton(t('retry')).click();
  await app.capture('video-camera-denied', app.getText(t('video:cameraDenied.title')));
  await app.getButton(t('video:joinWithAudio')).click();
  await app.capture('video-audio-only', page.frameLocator('iframe').getByRole('figure'));

  await context.grantPermissions(['microphone', 'camera']);
  await page.goto(videoRoom);
  await app.capture('public-video-lobby', page.getByRole('textbox'));
  await joinRoom(await context.newPage(), videoRoom, 'Camille');
  await joinRoom(page, videoRoom, 'Alex');
  await expect.poll(() => countDecodedFrames(page, 'Camille')).toBeGreaterThan(0);
  await app.capture('public-video-room', page.getByRole('figure'));

  await page.goto(`${videoRoom}-ended`);
  await app.capture('public-video-ended', page.getByRole('heading'));
});
