import type { ErrorEvent } from '@sentry/react-native';
import { removeUserContent } from './crashReportFilter';

const ADDRESS = 'camille@client.example';
const STACKTRACE = { frames: [{ function: 'ThreadRow', lineno: 12 }] };
const EVENT: ErrorEvent = {
  type: undefined,
  release: 'com.courlis.app@1.0.0+1',
  message: ADDRESS,
  user: { email: ADDRESS },
  extra: { recipient: ADDRESS },
  request: { url: `/threads?q=${ADDRESS}` },
  breadcrumbs: [{ message: ADDRESS }],
  contexts: { device: { model: 'iPhone', name: ADDRESS } },
  exception: { values: [{ type: 'TypeError', value: ADDRESS, stacktrace: STACKTRACE }] },
};

it('removes an address from every field', () => {
  expect(JSON.stringify(removeUserContent(EVENT))).not.toContain(ADDRESS);
});

it('keeps the release and the stack trace', () => {
  expect(removeUserContent(EVENT)).toMatchObject({
    release: EVENT.release,
    exception: { values: [{ type: 'TypeError', stacktrace: STACKTRACE }] },
  });
});
