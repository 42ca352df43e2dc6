export interface MailtoFields {
  to: string;
  cc: string;
  bcc: string;
  subject: string;
  bodyText: string;
}

const MAILTO_PATTERN = /^mailto:([^?#]*)\??([^#]*)/i;

function decodeValue(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    // A stray "%" is not an escape.
    return value;
  }
}

/** Parses a `mailto:` URL (RFC 6068), in which "+" is not a space. Other URLs give undefined. */
export function parseMailtoUrl(url: string): MailtoFields | undefined {
  const [, path, query] = MAILTO_PATTERN.exec(url) ?? [];
  if (path === undefined) {
    return undefined;
  }
  const pairs = `to=${path}&${query}`.split('&');
  const getField = (name: string): string =>
    pairs
      .filter((pair) => pair.toLowerCase().startsWith(`${name}=`))
      .map((pair) => decodeValue(pair.slice(name.length + 1)))
      .filter(Boolean)
      .join();
  return {
    to: getField('to'),
    cc: getField('cc'),
    bcc: getField('bcc'),
    subject: getField('subject').replace(/[\r\n]+/g, ' '),
    bodyText: getField('body').replaceAll('\r\n', '\n'),
  };
}
