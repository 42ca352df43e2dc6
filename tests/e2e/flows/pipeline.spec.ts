import { type Account, callApi, createAccount } from '../support/api';
import type { AppPage } from '../support/appPage';
import { chooseContactFile, getCenter, liftCard } from '../support/crm';
import { expect, test } from '../support/fixtures';

async function listDeals(account: Account) {
  return (await callApi<{ items: { title: string; stage: string }[] }>(account, 'GET /deals'))
    .items;
}

async function openBoard(app: AppPage, titles: string[]) {
  const account = await createAccount();
  for (const title of titles.toReversed()) {
    await callApi(account, 'POST /deals', { title });
  }
  await app.open(account, '/pipeline');
  return account;
}

test('acceptance 5: a deal dragged from New to Won is closed and stays there after a restart', async ({
  app,
  page,
}) => {
  const account = await openBoard(app, ['Catalogue']);

  const drag = await liftCard(page, app.getButton(/Catalogue/));
  await drag.moveTo(await getCenter(page.getByTestId('stage-tray').getByText('Won')));
  await drag.release();

  await expect
    .poll(() => listDeals(account))
    .toMatchObject([{ stage: 'won', closedAt: expect.any(String) }]);
  await page.reload();
  await expect(page.getByRole('group', { name: 'Won' })).toContainText('Catalogue');
});

test('dragging a card below another reorders the column', async ({ app, page }) => {
  const account = await openBoard(app, ['First', 'Second', 'Third']);

  const drag = await liftCard(page, app.getButton(/First/));
  await drag.moveTo(await getCenter(app.getButton(/Second/)));
  await drag.release();

  await expect
    .poll(async () => (await listDeals(account)).map(({ title }) => title))
    .toEqual(['Second', 'First', 'Third']);
});

test('holding a card at the edge scrolls to the last column', async ({ app, page }) => {
  const account = await openBoard(app, ['Catalogue']);

  const drag = await liftCard(page, app.getButton(/Catalogue/));
  await drag.moveTo({ x: 385, y: 300 });
  await expect(page.getByRole('group', { name: 'Lost' })).toBeInViewport({ ratio: 0.9 });
  await drag.release();

  await expect.poll(() => listDeals(account)).toMatchObject([{ stage: 'lost' }]);
});

test('a new deal accepts a French amount', async ({ app }) => {
  await openBoard(app, []);

  await app.getButton('Add your first deal').click();
  await app.getField('Title').fill('Logo');
  await app.getField('Value').fill('1 200,50');
  await app.getButton('Save').click();

  await expect(app.getButton(/Logo/)).toContainText('€1,200.50');
});

test('an imported Windows-1252 file fills the contact list', async ({ app }) => {
  await app.open(await createAccount(), '/pipeline?section=contacts');
  await app.getButton('Import contacts').click();
  await chooseContactFile(app, 'Choose a file');

  await app.getButton('Import 2 contacts').click();
  await app.getButton('Done').click();

  await expect(app.getButton(/Hélène Martin/)).toBeVisible();
});
