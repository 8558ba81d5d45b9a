import createConnectionStore from './createConnectionStore.js';
import createCrashStore from './createCrashStore.js';
import createLifetime from './createLifetime.js';
import createToastStore from './createToastStore.js';
import createSessionStore from './session/createSessionStore.js';

// The stores that live as long as the app. Those of whoever is using it hang from `session`.
const createAppStores = ({ firebase, platform }) => {
  const { onClose, close } = createLifetime();
  const context = { firebase, platform, onClose };
  const shared = {
    connection: createConnectionStore(context),
    crashes: createCrashStore(context),
    toasts: createToastStore(),
  };
  return { stores: { ...shared, session: createSessionStore({ ...context, ...shared }) }, close };
};

export default createAppStores;
