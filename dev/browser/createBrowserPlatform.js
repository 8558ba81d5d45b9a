import { TextInput } from 'react-native';
import { version } from '../../package.json';
import chimeUrl from '../../src/assets/sounds/chime.wav';
import randomId from '../../src/utils/randomId.js';
import createLocalPushChannel from '../standIns/createLocalPushChannel.js';
import createSwitch from '../standIns/createSwitch.js';
import BrowserDatePicker from './BrowserDatePicker.js';

// Session storage outlives a reload and belongs to one tab, so each tab is a phone of its own.
const storage = {
  get: (key) => sessionStorage.getItem(key) ?? undefined,
  set: (key, text) => sessionStorage.setItem(key, text),
  remove: (key) => sessionStorage.removeItem(key),
  keys: () => Object.keys(sessionStorage),
};

// What a phone's system would remember between launches.
const recall = (name, otherwise) => JSON.parse(storage.get(`system/${name}`) ?? 'null') ?? otherwise;
const remember = (name, value) => storage.set(`system/${name}`, JSON.stringify(value));

export const relaunchFrom = (push) => {
  remember('launchedBy', push);
  location.reload();
};

// Going offline fails the app's requests for real, as well as telling it so.
const createConnectivity = () => {
  const connectivity = createSwitch(recall('online', true));
  const { fetch } = window;
  window.fetch = (...request) => (
    connectivity.current() ? fetch(...request) : Promise.reject(new TypeError('The dev panel is set to offline.'))
  );
  connectivity.subscribe((online) => remember('online', online));
  addEventListener('online', () => connectivity.set(true));
  addEventListener('offline', () => connectivity.set(false));
  return connectivity;
};

const createForeground = () => {
  const foreground = createSwitch(!document.hidden);
  document.addEventListener('visibilitychange', () => foreground.set(!document.hidden));
  return foreground;
};

const createBrowserPlatform = (ports) => {
  const installationId = recall('installationId', randomId());
  const pushChannel = createLocalPushChannel({
    installationId,
    ports,
    permission: recall('permission'),
    launchedBy: recall('launchedBy'),
  });
  remember('installationId', installationId);
  remember('launchedBy', null);
  pushChannel.system.subscribe(({ permission }) => remember('permission', permission));
  const reviewSheet = createSwitch(false);

  return {
    storage,
    connectivity: createConnectivity(),
    foreground: createForeground(),
    device: { installationId, os: 'browser' },
    release: { version, contactEmail: 'hello@seenroom.example', storeUrl: 'https://seenroom.example/store' },
    pushChannel,
    sound: { play: () => new Audio(chimeUrl).play().catch(console.warn) },
    storeReview: { request: () => reviewSheet.set(true), sheet: reviewSheet },
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,

    onUncaughtError: (handler) => {
      const listener = ({ error }) => handler(error);
      addEventListener('error', listener);
      return () => removeEventListener('error', listener);
    },
  };
};

export default createBrowserPlatform;
