import { waitFor } from '@testing-library/react-native';
import { createCoalescedTask } from './coalescedTask';

it('runs once more for all the calls made during a run', async () => {
  const seenValues: number[] = [];
  let value = 0;
  const startTask = createCoalescedTask(async () => seenValues.push(value));

  for (value of [1, 2, 3]) {
    startTask();
  }

  await waitFor(() => expect(seenValues).toEqual([1, 3]));
});
