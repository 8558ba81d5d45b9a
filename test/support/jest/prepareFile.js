import log from '../../../src/utils/log.js';
// Loaded before any test file, so that the Functions' own code finds the emulators when a test imports it.
import '../admin.js';
import { closeOpened } from '../opened.js';

// The tests cause refusals and outages on purpose, and both would be logged.
log.disable();

afterEach(closeOpened);
afterAll(closeOpened);
