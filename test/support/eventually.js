import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;

// Waits for `check` to stop throwing, and fails with its last error once the time is up.
const eventually = async (check, timeout = 20_000) => {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_MS);
    }
  }
};

export default eventually;
