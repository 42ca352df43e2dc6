import { createAccount, getDemoAccount } from '../support/api';
import { chooseContactFile, getCenter, liftCard } from '../support/crm';
import { test } from '../support/fixtures';

test('pipeline and deal', async ({ app, page, t }) => {
  await app.open(await getDemoAccount(), '/pipeline');
  await app.capture('pipeline', app.getText('Pitch deck'));

  await page.getByRole('group', { name: t('pipeline:stages.proposal') }).scrollIntoViewIfNeeded();
  const card = app.getButton(/Spring catalogue/);
  const cardCenter = await getCenter(card);
  const drag = await liftCard(page, card);
  const wonCell = page.getByTestId('stage-tray').getByText(t('pipeline:stages.won'));
  await drag.moveTo(await getCenter(wonCell));
  await app.capture('pipeline-drag', wonCell);
  await drag.moveTo({ ...cardCenter, x: cardCenter.x + 20 });
  await drag.release();

  await card.click();
  await app.capture('pipeline-deal', app.getText(t('tracking:factors.reply')));
  await app.getButton(t('pipeline:moveTo')).click();
  await app.capture('pipeline-deal-move', page.getByRole('radio'));
  await app.closeSheet();
  await app.getButton(t('pipeline:editDeal')).click();
  await app.capture('pipeline-deal-form', app.getField(t('pipeline:form.title')));

  await app.getButton(t('close')).click();
  await app.getButton(t('back')).click();
  await app.getButton(t('pipeline:sections.insights')).click();
  await app.capture('pipeline-insights', app.getText(t('insights:valueByStage')));
});

test('contacts', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/pipeline?section=contacts');
  await app.capture('contacts', app.getText('Camille Morel'));
  await app.getText('Camille Morel').click();
  await app.capture('contacts-detail', app.getText(t('tracking:factors.reply')));
  await app.getButton(t('contacts:editContact')).click();
  await app.capture('contacts-form', app.getField(t('contacts:fields.name')));
});

test('empty pipeline and import', async ({ app, t }) => {
  await app.open(await createAccount(), '/pipeline');
  await app.capture('pipeline-empty', app.getText(t('pipeline:emptyTitle')));
  await app.getButton(t('pipeline:sections.contacts')).click();
  await app.capture('contacts-empty', app.getButton(t('contacts:import.title')));
  await app.getButton(t('contacts:import.title')).click();
  await app.capture('contacts-import', app.getButton(t('contacts:import.chooseFile')));
  await chooseContactFile(app, t('contacts:import.chooseFile'));
  await app.capture('contacts-import-preview', app.getText('Paul Roy'));
  await app.getButton(t('contacts:import.submit', { count: 2 })).click();
  await app.capture('contacts-import-report', app.getText(t('contacts:import.finished')));
});

test('contact menu and merge', async ({ app, page, t }) => {
  await app.open(await getDemoAccount(), '/pipeline?section=contacts');
  await app.getText('Camille Morel').click();
  await app.getButton(t('moreActions')).click();
  await app.capture('contacts-menu', app.getButton(t('contacts:merge.choose')));
  await app.getButton(t('contacts:merge.choose')).click();
  const duplicateRow = page.getByRole('dialog').getByText('Yanis Benali');
  await app.capture('contacts-picker', duplicateRow);
  await duplicateRow.click();
  await app.capture('contacts-merge', page.getByRole('alertdialog'));
});

test('new deal and contact', async ({ app, page, t }) => {
  await app.open(await createAccount(), '/pipeline?section=insights');
  await app.capture('pipeline-insights-empty', app.getText(t('insights:noDeals')));
  await app.getButton(t('pipeline:sections.deals')).click();
  await app.getButton(t('search')).click();
  await app.getField(t('pipeline:search')).fill('zeppelin');
  await app.capture('pipeline-no-match', app.getText(t('pipeline:noMatchTitle')));
  await app.getButton(t('pipeline:newDeal')).click();
  await app.getButton(t('save')).click();
  await app.capture('pipeline-deal-new', app.getText(t('validation.required')));
  await app.getButton(t('close')).click();
  await app.getButton(t('pipeline:sections.contacts')).click();
  await app.getButton(t('contacts:newContact')).click();
  await app.getField(t('contacts:fields.name')).fill('Paul Roy');
  await app.capture('contacts-new', app.getButton(t('save')));
  await app.getButton(t('close')).click();
  await app.capture('contacts-discard', page.getByRole('alertdialog'));
});
