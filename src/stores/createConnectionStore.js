import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../domain/durations.js';
import createNetworkService from '../services/createNetworkService.js';

// A launch or a return to the app takes a moment to sync, and that is no outage.
const GRACE_MS = 3 * SECOND;
const REDIAL_MS = 10 * SECOND;

// `online` is the phone's word that it has a network. `connected` also needs the server to be answering.
const createConnectionStore = ({ firebase, platform: { connectivity, foreground }, onClose }) => {
  const network = createNetworkService(firebase);
  let silenceTimer = null;
  let closed = false;

  const redial = () => closed || (connectivity.current() ? network.reconnect() : network.disconnect());

  const store = createStore((set) => {
    const keepDialling = () => {
      set({ connected: false });
      silenceTimer = setTimeout(() => {
        redial();
        keepDialling();
      }, REDIAL_MS);
    };

    return {
      online: connectivity.current(),
      connected: connectivity.current(),
      inForeground: foreground.current(),

      noteSync: (inSync) => {
        if (inSync) {
          clearTimeout(silenceTimer);
          silenceTimer = null;
          set({ connected: connectivity.current() });
        } else {
          silenceTimer ??= setTimeout(keepDialling, GRACE_MS);
        }
      },

      // Listeners cannot tell a quiet room from a dead line, so a request that got no answer has the line checked.
      checkLine: redial,
    };
  });

  if (!connectivity.current()) {
    redial();
  }
  // Firestore is told first, so that a store which reads on hearing the news finds the network enabled.
  onClose(connectivity.subscribe((online) => {
    redial();
    store.setState({ online, connected: online && silenceTimer === null });
  }));
  onClose(foreground.subscribe((inForeground) => {
    if (inForeground) {
      redial();
    }
    store.setState({ inForeground });
  }));
  onClose(() => {
    closed = true;
    clearTimeout(silenceTimer);
  });

  return store;
};

// Calls `listener` each time the server is back in reach, or the viewer is back in the app with the server in reach.
export const onResume = (connection, listener) => connection.subscribe((now, before) => {
  if (now.connected && (!before.connected || (now.inForeground && !before.inForeground))) {
    listener();
  }
});

export default createConnectionStore;
