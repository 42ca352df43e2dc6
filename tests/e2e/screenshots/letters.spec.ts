import { createAccount, getDemoAccount } from '../support/api';
import { test } from '../support/fixtures';
import { fillPostalAddress, openMailroomPage } from '../support/letters';

test('sent letters', async ({ app, page, t }) => {
  await app.open(await getDemoAccount(), '/letters');
  await app.capture('letters', app.getText('Masson Traiteur'));
  await app.getText('Masson Traiteur').click();
  await app.capture('letters-delivered', app.getText(t('letters:documents.acknowledgement')));
  await app.getText(t('letters:detail.preview')).click();
  await app.capture('letters-document', app.getButton(t('share')));
  await openMailroomPage(page, 'Résiliation du contrat');
  await app.capture('public-mailroom', page.getByRole('button'));
});

test('a new letter', async ({ app, t }) => {
  await app.open(await createAccount(), '/letters');
  await app.capture('letters-empty', app.getText(t('letters:empty.title')));
  await app.getButton(t('letters:empty.action')).click();
  await app.getButton(t('letters:form.review')).click();
  await app.capture('letters-form-errors', app.getText(t('validation.required')));
  await fillPostalAddress(app, 'recipientAddress');
  await fillPostalAddress(app, 'senderAddress');
  await app.getField(t('letters:form.subject')).fill('Mise en demeure');
  await app.getField(t('letters:form.text')).fill('Madame, Monsieur,\n\nLa facture 12 reste due.');
  await app.capture('letters-form', app.getField(t('letters:form.text')));
  await app.getButton(t('letters:form.review')).click();
  await app.capture('letters-draft', app.getButton(t('letters:submission.open')));
  await app.getButton(t('letters:submission.open')).click();
  await app.capture('letters-confirmation', app.getButton(t('letters:submission.confirm')));
  await app.getButton(t('letters:submission.confirm')).click();
  await app.capture('letters-submitted', app.getText(t('letters:statuses.submitted')));
});
