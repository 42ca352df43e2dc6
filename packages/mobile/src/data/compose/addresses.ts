import type { Participant } from '../api/generated';

// Looser than zod's pattern, which refuses valid addresses such as reply+a=b@example.com.
const ADDRESS_PATTERN = /^[^\s@<>,;]+@([^\s@<>,;.]+\.)+[^\s@<>,;.]{2,}$/;
/** One entry of a list. A separator inside quotes belongs to the name. */
const ENTRY_PATTERN = /("[^"]*"|[^,;\n])+/g;
const NAMED_ADDRESS_PATTERN = /^"?(.*?)"?\s*<([^<>]+)>$/;

export function isValidAddress(address: string): boolean {
  return ADDRESS_PATTERN.test(address);
}

function parseEntry(entry: string): Participant[] {
  const [, name = '', address = entry] = NAMED_ADDRESS_PATTERN.exec(entry) ?? [];
  const words = address.toLowerCase().split(/\s+/);
  return words.every(isValidAddress)
    ? words.map((word) => ({ name, address: word }))
    : [{ name, address }];
}

/** Parses typed or pasted recipients. An entry that is no address is kept, to be corrected. */
export function parseRecipients(text: string): Participant[] {
  const entries = text.match(ENTRY_PATTERN) ?? [];
  return entries
    .map((entry) => entry.trim())
    .filter(Boolean)
    .flatMap(parseEntry);
}

export function removeDuplicates(recipients: Participant[]): Participant[] {
  return recipients.filter(
    (recipient, index) =>
      recipients.findIndex(({ address }) => address === recipient.address) === index,
  );
}
