import { TZDate } from '@date-fns/tz';
import { createAccount, getDemoAccount } from '../support/api';
import { test } from '../support/fixtures';

test('calendar and event', async ({ app, page, t }) => {
  await page.clock.setSystemTime(TZDate.tz('Europe/Paris').setHours(9, 41));
  await app.open(await getDemoAccount(), '/calendar');
  await app.capture('calendar-day', app.getText('Lunch with Hugo'));
  await app.getButton(/^Kick-off/).click();
  await app.capture('calendar-event', app.getButton(t('calendar:joinCall')));
  await app.getButton(t('calendar:editEvent')).click();
  await app.capture('calendar-event-form', app.getField(t('calendar:form.title')));
  await app.getButton(t('close')).click();
  await app.getText(t('calendar:viewContact')).click();
  await app.capture('calendar-contact', app.getText(t('tracking:factors.reply')));
  await app.getButton(t('back')).click();
  await app.getButton(t('back')).click();
  await app.getButton(t('calendar:next.day')).click();
  await app.getButton(t('calendar:views.week')).click();
  await app.capture('calendar-week', app.getButton(/^Catalogue schedule/));

  await app.getButton(t('calendar:connections.title')).click();
  await app.capture('calendar-connections', app.getText(t('calendar:connections.status.ok')));
  await app.getButton(/Nextcloud/).click();
  await app.getButton(t('calendar:caldav.connect')).click();
  await app.capture('calendar-caldav', app.getText(t('validation.required')));
});

test('calendar states', async ({ app, t }) => {
  const nextWeekButton = app.getButton(t('calendar:next.week'));
  await app.open(await createAccount(), '/calendar?view=week');
  await app.capture('calendar-empty', app.getText(t('calendar:empty')));
  await app.stallRequests(/v1\/events/);
  await nextWeekButton.click();
  await app.capture('calendar-loading', app.page.getByRole('progressbar'));
  await app.failRequests(/v1\/events/);
  await nextWeekButton.click();
  await app.capture('calendar-error', app.getText(t('loadFailed')));
  await app.setOffline(true);
  await app.getButton(t('calendar:goToToday')).click();
  await app.capture('calendar-offline', app.getText(t('calendar:empty')));
});

test('invitation card', async ({ app, t }) => {
  await app.open(await getDemoAccount(), '/search?query=jury');
  await app.getText('Maya Fontaine').click();
  await app.capture('calendar-invitation', app.getButton(t('calendar:invitation.accept')));
});

test('new event, removed event and refused access', async ({ app, page, t }) => {
  await app.open(await createAccount(), '/calendar');
  await app.getButton(t('calendar:newEvent')).click();
  await app.capture('calendar-event-new', app.getField(t('calendar:form.title')));
  await page.goto(`/events/${crypto.randomUUID()}`);
  await app.capture('calendar-event-removed', app.getText(t('calendar:removedTitle')));
  await page.goto('/oauth/calendar?error=oauth_refused');
  await app.capture('calendar-access-refused', app.getText(t('mailboxes:oauth.failedTitle')));
});
