import { createStore } from 'zustand/vanilla';
import log from '../../utils/log.js';
import { discardStorageKey } from '../encryptedStorage.js';

// Runs `prepare` until it has worked once. `appProps` is what it made, and `failure` why its last run did not.
const createLaunchStore = (foreground, prepare) => {
  const attempt = async (firstStep) => {
    try {
      await firstStep?.();
      store.setState({ appProps: await prepare() });
    } catch (failure) {
      log.warn(`The app could not start: ${failure.message}`);
      store.setState({ failure });
    }
  };

  const attemptAgain = (firstStep) => {
    if (store.getState().failure) {
      store.setState({ failure: null });
      attempt(firstStep);
    }
  };

  const store = createStore(() => ({
    appProps: null,
    failure: null,
    retry: () => attemptAgain(),
    startAfresh: () => attemptAgain(discardStorageKey),
  }));

  attempt();
  // The system can start the app before the phone's first unlock, long before the viewer opens it.
  foreground.subscribe((inForeground) => inForeground && attemptAgain());
  return store;
};

export default createLaunchStore;
