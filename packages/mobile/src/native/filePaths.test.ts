import { convertPathToUri, convertUriToPath, sanitizeFileName } from './filePaths';

it('percent-encodes each segment of a path', () => {
  expect(convertPathToUri('/cache/Devis #1 é.pdf')).toBe('file:///cache/Devis%20%231%20%C3%A9.pdf');
});

it.each(['file:///cache/a%20b', 'file:/cache/a%20b'])('decodes the path of %s', (uri) => {
  expect(convertUriToPath(uri)).toBe('/cache/a b');
});

it.each([
  ['Devis n°12.pdf', 'Devis n°12.pdf'],
  ['Offer: 20% off.pdf', 'Offer_ 20_ off.pdf'],
  ['../../quote.pdf', '__.._quote.pdf'],
  ['', '_'],
])('sanitizes the file name "%s" to "%s"', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('keeps the extension when it shortens a file name', () => {
  expect(sanitizeFileName(`${'😀'.repeat(100)}.pdf`)).toBe(`${'😀'.repeat(59)}.pdf`);
});
