import type { Participant } from '../api/generated';

/** The field as each interface language writes it, with the space before it. */
const FIRST_NAME_FIELD_PATTERN = /( ?)\{(?:first[ _]name|pr[ée]nom)\}/gi;
const HONORIFIC_PATTERN = /^(mr|mrs|ms|dr|m|me|mme|mlle)\.?$/i;

/** Handles "Camille Morel", "Morel, Camille" and the French "MOREL Camille". */
function getFirstName(fullName: string): string {
  const givenPart = fullName.split(',').at(-1) ?? '';
  const words = givenPart
    .split(/\s+/)
    .filter((word) => word && !word.includes('@') && !HONORIFIC_PATTERN.test(word));
  return words.find((word) => word !== word.toUpperCase()) ?? words[0] ?? '';
}

/** Fills in the first name. When it is unknown, "Hi {first name}," becomes "Hi,". */
export function fillTemplateFields(text: string, recipient: Participant | undefined): string {
  const firstName = getFirstName(recipient?.name ?? '');
  return text.replace(FIRST_NAME_FIELD_PATTERN, (_field, space: string) =>
    firstName ? space + firstName : '',
  );
}
