import type { Locator, Page } from '@playwright/test';
import type { AppPage } from './appPage';

const MOVE_STEP_COUNT = 8;

const CONTACTS_CSV =
  'Nom;E-mail;Téléphone;Ville\nHélène Martin;helene@a.example;;Lyon\nPaul Roy;;06 39 98 00 01;\nZoé;zoe@;;\n';

export async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Long-presses `card` with a finger until the stage tray appears. */
export async function liftCard(page: Page, card: Locator) {
  const devTools = await page.context().newCDPSession(page);
  let position = await getCenter(card);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  await page.getByTestId('stage-tray').waitFor();
  return {
    async moveTo(destination: typeof position) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const x = position.x + ((destination.x - position.x) * step) / MOVE_STEP_COUNT;
        const y = position.y + ((destination.y - position.y) * step) / MOVE_STEP_COUNT;
        await devTools.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
      position = destination;
    },
    release: () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function chooseContactFile(app: AppPage, buttonName: string, csv = CONTACTS_CSV) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.getButton(buttonName).click(),
  ]);
  await fileChooser.setFiles({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv, 'latin1'),
  });
}
