import { ChatScreen } from '../screens/chat/ChatScreen';
import { EditProposalScreen } from '../screens/proposals/EditProposalScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const aiScreens = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="EditProposal" component={EditProposalScreen} options={MODAL_OPTIONS} />
  </Stack.Group>
);
