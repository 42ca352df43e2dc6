import type { Page } from '@playwright/test';
import { type Account, callApi } from './api';

const HOUR_MS = 3_600_000;

export function createVideoMeeting(account: Account) {
  return callApi<{ id: string; videoRoom: string }>(account, 'POST /events', {
    title: 'Kick-off',
    start: new Date(),
    end: new Date(Date.now() + HOUR_MS),
    hasVideo: true,
  });
}

export async function joinRoom(page: Page, url: string, name: string) {
  await page.goto(url);
  await page.getByRole('textbox').fill(name);
  await page.getByRole('textbox').press('Enter');
}

export function getTile(page: Page, name: string) {
  return page.getByRole('figure').filter({ hasText: name });
}

export function countDecodedFrames(page: Page, name: string): Promise<number> {
  return getTile(page, name)
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
}
