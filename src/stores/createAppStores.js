import createConnectionStore from './createConnectionStore.js';
import createLifetime from './createLifetime.js';
import createToastStore from './createToastStore.js';
import createDiagnosticStores from './diagnostics/createDiagnosticStores.js';
import createSessionStores from './session/createSessionStores.js';

// The stores that live as long as the app. Those of the signed-in member hang from `session`.
const createAppStores = ({ firebase, platform }) => {
  const { onClose, close } = createLifetime();
  const context = { firebase, platform, onClose };
  const shared = { connection: createConnectionStore(context), toasts: createToastStore() };

  return {
    stores: {
      ...shared,
      ...createDiagnosticStores({ ...context, ...shared }),
      ...createSessionStores({ ...context, ...shared }),
    },
    close,
  };
};

export default createAppStores;
