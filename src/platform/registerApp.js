import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import relayPushes from '../stores/notifications/relayPushes.js';
import createAuthPersistence from './createAuthPersistence.js';
import createPhonePlatform from './createPhonePlatform.js';
import createLaunchStore from './launch/createLaunchStore.js';
import Launcher from './launch/Launcher.js';
import requireSettings from './launch/requireSettings.js';
import receivePushes from './push/receivePushes.js';
import { watchForeground } from './signals.js';

// What both phone entries do. It all starts outside React, since a push can wake the app with no screen.
// `connect` makes the app's `firebase` from Auth's persistence, and `listing` holds the contact address and store ids.
const registerApp = (App, { requiredSettings = {}, connect, listing, pushTransport }) => {
  const pushes = receivePushes(pushTransport);
  const foreground = watchForeground();

  const launch = createLaunchStore(foreground, async () => {
    requireSettings(requiredSettings);
    const platform = await createPhonePlatform({ foreground, listing, pushes });
    const firebase = connect(createAuthPersistence(platform.storage));
    relayPushes(platform);
    return { firebase, platform };
  });

  const Root = () => <Launcher App={App} launch={launch} />;
  AppRegistry.registerComponent(name, () => Root);
};

export default registerApp;
