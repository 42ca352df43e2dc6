/** Returns a function that starts `task`. Calls made during a run share one further run. */
export function createCoalescedTask(task: () => Promise<unknown>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      isRunning = false;
    }
  }

  return () => {
    isRequested = true;
    if (!isRunning) {
      void runWhileRequested();
    }
  };
}
