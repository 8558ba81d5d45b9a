import { isListening } from './prerequisites.js';
import { portsAt } from './project.js';
import startEmulators from './startEmulators.js';

const TESTS_SHIFT = 10;

export const DEV_PORT_OFFSET = Number(process.env.SEENROOM_PORT_OFFSET ?? 0);
export const TEST_PORT_OFFSET = DEV_PORT_OFFSET + TESTS_SHIFT;
export const TEST_PORTS = portsAt(TEST_PORT_OFFSET);

// Reuses the emulators that `npm run emulators` keeps up, and otherwise starts empty ones.
export const ensureTestEmulators = async () => {
  if (await isListening(TEST_PORTS.hub)) {
    return { stop: async () => {} };
  }
  return startEmulators({ ports: TEST_PORTS });
};
