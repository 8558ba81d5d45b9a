import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import log from '../../../src/utils/log.js';
import { files } from './fakeMmkv.js';

// Jest loads this before each phone test. Most libraries lose only their native half, so their own checks still run.
jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');
jest.mock('react-native-mmkv', () => require('./fakeMmkv.js'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

export const AUTHORIZATION = { undetermined: -1, denied: 0, authorized: 1 };

// What the system knows. A test may change it.
export const phone = {};

const factorySettings = () => ({
  apiLevel: 36,
  keychain: new Map(),
  authorization: Platform.OS === 'ios' ? AUTHORIZATION.undetermined : AUTHORIZATION.denied,
  answerToPrompt: AUTHORIZATION.authorized,
  channelBlocked: false,
  initialNotification: null,
  tray: [],
});

const nothing = () => {};
const EMITTER = { addListener: nothing, removeListeners: nothing };

const spiedOn = (members) => Object.fromEntries(
  Object.entries(members).map(([name, member]) => [name, typeof member === 'function' ? jest.fn(member) : member]),
);

export const native = {
  RNKeychainManager: spiedOn({
    getGenericPasswordForOptions: async ({ service }) => phone.keychain.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => phone.keychain.delete(service),
    setGenericPasswordForOptions: async ({ service }, username, password) => {
      phone.keychain.set(service, { username, password });
      return { service };
    },
  }),
  NotifeeApiModule: spiedOn({
    ...EMITTER,
    getNotificationSettings: async () => ({ authorizationStatus: phone.authorization }),
    requestPermission: async () => {
      phone.authorization = phone.answerToPrompt;
      return { authorizationStatus: phone.authorization };
    },
    getInitialNotification: async () => phone.initialNotification,
    isChannelBlocked: async () => phone.channelBlocked,
    createChannel: async () => {},
    displayNotification: async (notification) => phone.tray.push(notification),
    cancelDisplayedNotifications: async () => phone.tray.splice(0),
    openNotificationSettings: nothing,
  }),
  RNCNetInfo: spiedOn({
    ...EMITTER,
    configure: nothing,
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  }),
  RNDeviceInfo: spiedOn({
    ...EMITTER,
    appVersion: '1.2.3',
    getUniqueId: async () => 'dd96dec43fb81c97',
    getUniqueIdSync: () => 'dd96dec43fb81c97',
    isEmulatorSync: () => true,
  }),
  RNSound: spiedOn({
    ...EMITTER,
    getDirectories: () => ({ MainBundlePath: '/Seenroom.app' }),
    setCategory: nothing,
    prepare: (_file, _key, _options, done) => queueMicrotask(() => done(null, {})),
    play: nothing,
    release: nothing,
  }),
  RNStoreReview: spiedOn({ requestReview: nothing }),
};

export const moveAppTo = (state) => {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener(state));
};

export const reportNetwork = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

// Lets every promise that waits on no timer run to its end.
export const settle = () => new Promise(setImmediate);

Object.assign(NativeModules, native);
Object.assign(phone, factorySettings());
if (Platform.OS === 'android') {
  jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => phone.apiLevel);
}
jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('The fake phone has no network.'));
jest.spyOn(log, 'warn').mockImplementation(nothing);

// A first render compiles much of React Native when Jest's cache is empty.
jest.setTimeout(120_000);

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  Object.assign(phone, factorySettings());
  AppState.currentState = 'active';
});
