import { createStore } from 'zustand/vanilla';
import { failureText } from '../utils/failures.js';

// Live server data that a screen listens to while it is shown. `value` is undefined until the server answers.
// `watch(most, listener, onFailure)` starts the listener, and a list grows by `pageSize` on each `loadMore`.
const createFeed = (watch, pageSize = Infinity) => {
  let most = pageSize;
  let stopListening = () => {};

  return createStore((set, get) => ({
    value: undefined,
    hasMore: false,
    failure: null,

    start: () => {
      stopListening();
      set({ failure: null });
      stopListening = watch(
        most,
        (value) => set({ value, hasMore: value?.length === most }),
        (failure) => set({ failure: failureText(failure) }),
      );
    },

    stop: () => stopListening(),

    loadMore: () => {
      if (get().value?.length === most) {
        most += pageSize;
        get().start();
      }
    },
  }));
};

export default createFeed;
