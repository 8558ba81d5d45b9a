import accountFunctions from './account/accountFunctions.js';
import diagnosticFunctions from './diagnostics/diagnosticFunctions.js';
import notificationFunctions from './notifications/notificationFunctions.js';
import roomFunctions from './rooms/roomFunctions.js';
import safetyFunctions from './safety/safetyFunctions.js';
import trackerFunctions from './tracker/trackerFunctions.js';

// Firebase names a Function after its group and key, as in `account-requestCode`.
const createFunctions = (handedIn) => ({
  account: accountFunctions(handedIn),
  diagnostics: diagnosticFunctions(handedIn),
  notifications: notificationFunctions(handedIn),
  rooms: roomFunctions(handedIn),
  safety: safetyFunctions(handedIn),
  tracker: trackerFunctions(handedIn),
});

export default createFunctions;
