import { LetterDocumentScreen } from '../screens/letters/LetterDocumentScreen';
import { LetterFormScreen } from '../screens/letters/LetterFormScreen';
import { LetterScreen } from '../screens/letters/LetterScreen';
import { LettersScreen } from '../screens/letters/LettersScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const letterScreens = (
  <Stack.Group>
    <Stack.Screen name="Letters" component={LettersScreen} />
    <Stack.Screen name="Letter" component={LetterScreen} />
    <Stack.Screen name="LetterDocument" component={LetterDocumentScreen} />
    <Stack.Screen name="LetterForm" component={LetterFormScreen} options={MODAL_OPTIONS} />
  </Stack.Group>
);
