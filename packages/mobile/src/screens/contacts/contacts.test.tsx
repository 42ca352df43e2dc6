import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildContact } from '../../../dev/testing/fixtures/crm';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { ContactOverview } from '../../data/api/generated';

const contact = buildContact();
const CONTACT_PATH = `/contacts/${contact.id}`;

let services: FakeServices;

async function openContact(overview: Partial<ContactOverview>) {
  services.server.on(`GET ${CONTACT_PATH}`, () => contact);
  services.server.on<ContactOverview>(`GET ${CONTACT_PATH}/overview`, () => ({
    scoreHistory: [],
    scoreBreakdown: [],
    trackingConsents: [],
    possibleDuplicates: [],
    ...overview,
  }));
  await renderScreen(services, 'Contact', { contactId: contact.id });
}

beforeEach(() => {
  services = createFakeServices();
});

it('shows that the contact refused tracking', async () => {
  await openContact({
    trackingConsents: [
      { address: 'camille@lenne.example', isAllowed: false, answeredAt: contact.createdAt },
    ],
  });

  expect(await screen.findByText(/Refused tracking on 4 Jan/)).toBeOnTheScreen();
});

it('merges a suggested duplicate after confirmation', async () => {
  await openContact({ possibleDuplicates: [buildContact({ id: 'duplicate-1' })] });

  await pressButton('Review');
  await pressButton('Merge');

  await waitFor(() =>
    expect(services.server.listRequests(`POST ${CONTACT_PATH}/merges`)).toMatchObject([
      { body: { duplicateId: 'duplicate-1' } },
    ]),
  );
});

it('drops blank addresses and numbers when saving', async () => {
  await renderScreen(services, 'EditContact', { contact });
  await pressButton('Add an email');
  fireEvent.changeText(screen.getByLabelText('Company'), 'Lenne');

  await pressButton('Save');

  await waitFor(() =>
    expect(services.server.listRequests(`PATCH ${CONTACT_PATH}`)[0]?.body).toMatchObject({
      company: 'Lenne',
      emails: contact.emails,
      phones: [],
    }),
  );
});
