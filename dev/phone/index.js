import { SEENROOM_PORT_OFFSET } from '@env';
import { Platform } from 'react-native';
import { getUniqueIdSync, isEmulatorSync } from 'react-native-device-info';
import App from '../../App.js';
import registerApp from '../../src/platform/registerApp.js';
import { HOST, portsAt } from '../emulators/project.js';
import connectToEmulators from '../standIns/connectToEmulators.js';
import { createLocalPushTransport } from '../standIns/createLocalPushChannel.js';

// The computer's loopback as Android's emulator sees it. The iOS simulator shares it, and `adb reverse` lends it.
const HOST_FROM_ANDROID_EMULATOR = '10.0.2.2';

const emulators = {
  host: Platform.OS === 'android' && isEmulatorSync() ? HOST_FROM_ANDROID_EMULATOR : HOST,
  ports: portsAt(Number(SEENROOM_PORT_OFFSET ?? 0)),
};

registerApp(App, {
  connect: (persistence) => connectToEmulators({ ...emulators, persistence }),
  listing: { contactEmail: 'hello@seenroom.example' },
  pushTransport: createLocalPushTransport({ ...emulators, installationId: getUniqueIdSync() }),
});
