import { ApiError } from '../apiError';
import { startReplay } from './replay';
import { enqueueWrite, listQueuedWrites, type WriteHandler } from './store';

let pendingErrors: ApiError[];
let sentPayloads: string[];
let refusedPayloads: string[];
let stopReplay: () => void;

const handler: WriteHandler<string> = {
  kind: 'test',
  async send(payload) {
    const error = pendingErrors.shift();
    if (error) {
      throw error;
    }
    sentPayloads.push(payload);
  },
  onRefused: (payload) => refusedPayloads.push(payload),
};

async function replayTwoWrites(errors: ApiError[], elapsedMs: number) {
  pendingErrors = errors;
  stopReplay = startReplay([handler]);
  enqueueWrite(handler, 'first');
  enqueueWrite(handler, 'second');
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  sentPayloads = [];
  refusedPayloads = [];
});

afterEach(() => {
  stopReplay();
  jest.useRealTimers();
});

it('sends writes in order after a network error', async () => {
  await replayTwoWrites([new ApiError(null, 'network_error')], 1000);

  expect(sentPayloads).toEqual(['first', 'second']);
});

it('doubles the delay after a second failure', async () => {
  await replayTwoWrites([new ApiError(503, 'unknown'), new ApiError(503, 'unknown')], 2999);
  expect(sentPayloads).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(sentPayloads).toEqual(['first', 'second']);
});

it('reports a refused write and sends the next one', async () => {
  await replayTwoWrites([new ApiError(404, 'not_found')], 0);

  expect({ refusedPayloads, sentPayloads }).toEqual({
    refusedPayloads: ['first'],
    sentPayloads: ['second'],
  });
});

it('keeps the queue when the token is refused', async () => {
  await replayTwoWrites([new ApiError(401, 'unauthorized')], 0);

  expect(listQueuedWrites(handler)).toHaveLength(2);
});
