import { AiActivityScreen } from '../screens/assistants/AiActivityScreen';
import { EditAssistantTokenScreen } from '../screens/assistants/EditAssistantTokenScreen';
import { NewAssistantTokenScreen } from '../screens/assistants/NewAssistantTokenScreen';
import { ConnectorFormScreen } from '../screens/connectors/ConnectorFormScreen';
import { IntegrationsScreen } from '../screens/integrations/IntegrationsScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const integrationScreens = (
  <>
    <Stack.Screen name="Integrations" component={IntegrationsScreen} />
    <Stack.Screen name="AiActivity" component={AiActivityScreen} />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="NewAssistantToken" component={NewAssistantTokenScreen} />
      <Stack.Screen name="EditAssistantToken" component={EditAssistantTokenScreen} />
      <Stack.Screen name="ConnectorForm" component={ConnectorFormScreen} />
    </Stack.Group>
  </>
);
