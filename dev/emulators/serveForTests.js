import startEmulators from './startEmulators.js';
import { TEST_PORTS } from './testEmulators.js';

const { logFile } = await startEmulators({ ports: TEST_PORTS });
console.log(`Test runs reuse these emulators until Ctrl-C. Their output is in ${logFile}.`);
