import { parseMailtoUrl } from './mailtoUrl';

it.each([
  ['mailto:a+b@a.example', { to: 'a+b@a.example', subject: '' }],
  ['MAILTO:a@a.example?To=b@a.example', { to: 'a@a.example,b@a.example' }],
  ['mailto:?cc=c@a.example&bcc=d@a.example', { to: '', cc: 'c@a.example', bcc: 'd@a.example' }],
  ['mailto:?subject=C++%20%26%0A%C3%A9', { subject: 'C++ & é' }],
  ['mailto:?body=One%0D%0ATwo', { bodyText: 'One\nTwo' }],
  ['mailto:?subject=20%', { subject: '20%' }],
])('parses %s', (url, expectedFields) => {
  expect(parseMailtoUrl(url)).toMatchObject(expectedFields);
});

it('returns undefined for another scheme', () => {
  expect(parseMailtoUrl('https://a.example/?mailto:a@a.example')).toBeUndefined();
});
