import { createStore } from 'zustand/vanilla';
import createNetworkService from '../services/createNetworkService.js';

const createConnectionStore = ({ firebase, platform: { connectivity, foreground }, onClose }) => {
  const network = createNetworkService(firebase);
  const store = createStore(() => ({ online: connectivity.current(), inForeground: foreground.current() }));

  if (!connectivity.current()) {
    network.disconnect();
  }

  // Firestore is told first, so that a store which reads on hearing `online` finds the network enabled.
  onClose(connectivity.subscribe((online) => {
    if (online) {
      network.reconnect();
    } else {
      network.disconnect();
    }
    store.setState({ online });
  }));

  onClose(foreground.subscribe((inForeground) => {
    if (inForeground && connectivity.current()) {
      network.reconnect();
    }
    store.setState({ inForeground });
  }));

  return store;
};

export default createConnectionStore;
