import { createStore } from 'zustand/vanilla';

const createToastStore = () => createStore((set) => ({
  latest: null,

  // `action` is an optional `{ label, run }`, such as Undo.
  show: (text, action = null) => set({ latest: { text, action } }),
  dismiss: () => set({ latest: null }),
}));

export default createToastStore;
