import { AiActivityScreen } from '../screens/assistants/AiActivityScreen';
import { EditAssistantTokenScreen } from '../screens/assistants/EditAssistantTokenScreen';
import { NewAssistantTokenScreen } from '../screens/assistants/NewAssistantTokenScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { IntegrationsScreen } from '../screens/integrations/IntegrationsScreen';
import { EditProposalScreen } from '../screens/proposals/EditProposalScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const aiScreens = (
  <>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Integrations" component={IntegrationsScreen} />
    <Stack.Screen name="AiActivity" component={AiActivityScreen} />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="NewAssistantToken" component={NewAssistantTokenScreen} />
      <Stack.Screen name="EditAssistantToken" component={EditAssistantTokenScreen} />
      <Stack.Screen name="EditProposal" component={EditProposalScreen} />
    </Stack.Group>
  </>
);
