import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

// iOS is `inactive` under a system prompt or the control centre, with the app still in view.
const IN_VIEW = new Set(['active', 'inactive']);

// The system repeats itself, and a store tells its listeners only of a change.
const createSignal = (initial, follow) => {
  const store = createStore(() => initial);
  follow(store.setState);
  return { current: store.getState, subscribe: (listener) => store.subscribe((value) => listener(value)) };
};

export const watchForeground = () => createSignal(IN_VIEW.has(AppState.currentState), (set) => {
  AppState.addEventListener('change', (state) => set(IN_VIEW.has(state)));
});

// The phone counts as online until the system says that it is not.
export const watchConnectivity = () => createSignal(true, (set) => {
  // Left alone, NetInfo polls an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => set(isConnected !== false));
});
