import { getDemoAccount } from '../support/api';
import { test } from '../support/fixtures';

test('connectors', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/integrations');
  await app.getText('WebDAV').scrollIntoViewIfNeeded();
  await app.capture('connectors', app.getText('WebDAV'));
  await app.getButton(t('integrations:connectors.connectNamed', { name: 'Twenty' })).click();
  await app.getField(t('integrations:connectors.form.url')).fill('tools.example');
  await app.getField(t('integrations:connectors.form.apiKey')).fill('wrong key');
  await app.getButton(t('integrations:connectors.form.submit')).click();
  await app.capture(
    'connectors-refused',
    app.getText(t('integrations:errors.integration_unauthorized')),
  );
});

test('attaching from the drive', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/compose');
  await app.getButton(t('integrations:drive.attach')).click();
  await app.getButton('Courlis').click();
  await app.capture('connectors-drive', app.getText('Schedule.pdf'));
});
