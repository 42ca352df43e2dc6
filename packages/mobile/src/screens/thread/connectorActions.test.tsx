/** Saving a thread or its file to a connected tool. */

import { screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildIntegration } from '../../../dev/testing/fixtures/integrations';
import { buildThreadDetail, buildThreadMessage } from '../../../dev/testing/fixtures/threads';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { DriveLocation, IntegrationPage } from '../../data/api/generated';

const ATTACHMENTS = [
  { id: 'quote', name: 'Quote.pdf', contentType: 'application/pdf', size: 1, isInline: false },
  { id: 'logos', name: 'Logos.zip', contentType: 'application/zip', size: 1, isInline: false },
];

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  services.server.on<IntegrationPage>('GET /integrations', () => ({
    items: [buildIntegration('notes'), buildIntegration('drive')],
    nextCursor: null,
  }));
  services.server.on('GET /threads/thread-1', () =>
    buildThreadDetail({ messages: [buildThreadMessage({ attachments: ATTACHMENTS })] }),
  );
  await renderScreen(services, 'Thread', { threadId: 'thread-1' });
});

it('saves the thread as a note', async () => {
  services.server.on('POST /notes', () => undefined);

  await pressButton('More actions');
  await pressButton('Save as a note');

  expect(await screen.findByText('Saved to your notes')).toBeOnTheScreen();
  expect(services.server.listRequests('POST /notes')).toMatchObject([
    { body: { threadId: 'thread-1' } },
  ]);
});

it.each(ATTACHMENTS)('saves $name to the drive', async ({ id, name }) => {
  services.server.on<DriveLocation, { attachmentId: string }>('POST /drive-files', ({ body }) => ({
    path: `Courlis/${body.attachmentId}`,
  }));

  await pressButton(new RegExp(name));
  await pressButton('Save to drive');

  expect(await screen.findByText(`Saved as Courlis/${id}`)).toBeOnTheScreen();
});
