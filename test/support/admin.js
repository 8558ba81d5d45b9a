import connectAdmin from '../../dev/emulators/connectAdmin.js';
import { TEST_PORTS } from '../../dev/emulators/testEmulators.js';

// The server's view of the test emulators, past the rules.
const admin = connectAdmin(TEST_PORTS);

export default admin;
