import type { Page } from '@playwright/test';
import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { countDecodedFrames, createVideoMeeting, getTile, joinRoom } from '../support/video';

let guestPage: Page;

test.use({ permissions: ['camera', 'microphone'] });

test.beforeEach(async ({ app, context }) => {
  const { videoRoom } = await createVideoMeeting(await createAccount());
  guestPage = await context.newPage();
  await joinRoom(app.page, videoRoom, 'Alex');
  await joinRoom(guestPage, videoRoom, 'Camille');
});

test('two participants decode each other’s video', async ({ page }) => {
  await expect.poll(() => countDecodedFrames(page, 'Camille')).toBeGreaterThan(5);
  await expect.poll(() => countDecodedFrames(guestPage, 'Alex')).toBeGreaterThan(5);
});

test('a participant who mutes is shown as muted', async ({ page }) => {
  await guestPage.getByRole('button', { name: 'Microphone' }).click();

  await expect(getTile(page, 'Camille').getByText('Muted')).toBeVisible();
});

test('a participant who leaves is removed', async ({ page }) => {
  await getTile(page, 'Camille').waitFor();

  await guestPage.getByRole('button', { name: 'Leave' }).click();

  await expect(getTile(page, 'Camille')).toBeHidden();
});
