import { ComposeScreen } from '../screens/compose/ComposeScreen';
import { DraftsScreen } from '../screens/drafts/DraftsScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { TemplateEditorScreen } from '../screens/templates/TemplateEditorScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const composeScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Compose"
      component={ComposeScreen}
      options={MODAL_OPTIONS}
      // A `mailto:` link opens a second screen over a draft in progress.
      getId={({ params }) => params?.to}
    />
    <Stack.Screen name="Drafts" component={DraftsScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
  </Stack.Group>
);
