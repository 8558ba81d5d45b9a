import { TEST_PORTS } from '../../dev/emulators/testEmulators.js';
import createLocalPushChannel from '../../dev/standIns/createLocalPushChannel.js';
import createSwitch from '../../dev/standIns/createSwitch.js';
import randomId from '../../src/utils/randomId.js';
import createMemoryStorage from './createMemoryStorage.js';

// The parts of a phone that stores use, for plain Node.
const createTestPlatform = () => {
  const installationId = randomId();
  const pushChannel = createLocalPushChannel({ installationId, ports: TEST_PORTS });
  const sound = {
    played: 0,
    play: () => {
      sound.played += 1;
    },
  };

  return {
    storage: createMemoryStorage(),
    connectivity: createSwitch(true),
    foreground: createSwitch(true),
    onUncaughtError: () => () => {},
    device: { installationId, os: 'android' },
    release: { version: '0.0.0', contactEmail: 'help@example.com', storeUrl: 'https://example.com/store' },
    pushChannel,
    sound,
  };
};

export default createTestPlatform;
