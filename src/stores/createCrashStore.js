import { createStore } from 'zustand/vanilla';
import { describeCrash } from '../../domain/crashes.js';
import createCrashService from '../services/createCrashService.js';
import log from '../utils/log.js';

const PER_LAUNCH = 3;

const createCrashStore = ({ firebase, platform, onClose }) => {
  const service = createCrashService(firebase);

  const store = createStore((set, get) => ({
    reported: 0,

    report: async (error) => {
      if (get().reported < PER_LAUNCH) {
        set({ reported: get().reported + 1 });
        await service.send(describeCrash(error, platform.release.version))
          .catch(() => log.warn('A crash could not be reported.'));
      }
    },
  }));

  onClose(platform.onUncaughtError(store.getState().report));
  return store;
};

export default createCrashStore;
