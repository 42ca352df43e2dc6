import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { BRIEFING } from '../../../dev/testing/fixtures/briefing';
import { buildProposal } from '../../../dev/testing/fixtures/proposals';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { ProposalPage } from '../../data/api/generated';

let services: FakeServices;

function serveProposals(...ids: string[]) {
  services.server.on<ProposalPage>('GET /action-proposals', () => ({
    items: ids.map((id) => buildProposal({ id, subject: `Subject ${id}` })),
    nextCursor: null,
  }));
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on('GET /briefing', () => BRIEFING);
});

it('leaves a proposal that arrives during the batch dialog out of the batch', async () => {
  serveProposals('a', 'b');
  await renderScreen(services, 'Tabs', { screen: 'Today' });
  await pressButton('Confirm all');
  serveProposals('a', 'b', 'c');
  services.realtime.emit('proposals:updated', {});
  await screen.findByText('Subject c', { includeHiddenElements: true });

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Confirm all' }).at(-1)!);

  await waitFor(() =>
    expect(services.server.listRequests('POST /action-proposals/confirm')).toMatchObject([
      { body: { proposalIds: ['a', 'b'] } },
    ]),
  );
});

it('refuses an invalid recipient in an edited proposal', async () => {
  await renderScreen(services, 'EditProposal', { proposal: buildProposal() });
  await fireEventAsync.changeText(screen.getByLabelText('To'), 'camille@');

  await pressButton('Save');

  expect(await screen.findByText('Check this value.')).toBeOnTheScreen();
});
