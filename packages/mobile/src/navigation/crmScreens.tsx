import { ContactImportScreen } from '../screens/contactImport/ContactImportScreen';
import { EditContactScreen, NewContactScreen } from '../screens/contacts/ContactFormScreens';
import { ContactScreen } from '../screens/contacts/ContactScreen';
import { EditDealScreen, NewDealScreen } from '../screens/pipeline/DealFormScreens';
import { DealScreen } from '../screens/pipeline/DealScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const crmScreens = (
  <>
    <Stack.Screen name="Deal" component={DealScreen} />
    <Stack.Screen name="Contact" component={ContactScreen} />
    <Stack.Screen name="ContactImport" component={ContactImportScreen} />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="NewDeal" component={NewDealScreen} />
      <Stack.Screen name="EditDeal" component={EditDealScreen} />
      <Stack.Screen name="NewContact" component={NewContactScreen} />
      <Stack.Screen name="EditContact" component={EditContactScreen} />
    </Stack.Group>
  </>
);
