import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;
// When a listener starts during a write, the emulator can garble its stream. The app takes 23 s to notice and redial.
const PATIENCE_MS = 40_000;

// Waits for `check` to stop throwing, and fails with its last error once the time is up.
const eventually = async (check, timeout = PATIENCE_MS) => {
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
