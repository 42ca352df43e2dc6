import { isValidAddress, parseRecipients } from './addresses';

it('parses a pasted list with display names', () => {
  expect(parseRecipients('"Morel, Camille" <Camille@a.example>; paul@b.example,')).toEqual([
    { name: 'Morel, Camille', address: 'camille@a.example' },
    { name: '', address: 'paul@b.example' },
  ]);
});

it('splits addresses that only spaces separate', () => {
  expect(parseRecipients('a@a.example b@b.example')).toHaveLength(2);
});

it('keeps text that is no address as one entry', () => {
  expect(parseRecipients('Camille Morel')).toEqual([{ name: '', address: 'Camille Morel' }]);
});

it.each([
  ['reply+a=b@mail.a.example', true],
  ['camille@atelier', false],
  ['camille@a..example', false],
])('validates %s as %s', (address, expected) => {
  expect(isValidAddress(address)).toBe(expected);
});
