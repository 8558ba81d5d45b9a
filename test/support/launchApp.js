import assert from 'node:assert/strict';
import createAppStores from '../../src/stores/createAppStores.js';
import relayPushes from '../../src/stores/notifications/relayPushes.js';
import connectAs from './connectAs.js';
import createTestPlatform from './createTestPlatform.js';
import eventually from './eventually.js';
import { closeLater } from './opened.js';

// The app without its screens: the real services and stores, signed in as `member` (or as nobody).
// To relaunch on the same phone, kill the app and pass its `platform` again. `ports` routes it through a proxy.
const launchApp = async (member, { platform = createTestPlatform(), ports } = {}) => {
  const firebase = await connectAs(member, ports);
  let alive = true;

  // A killed app's requests may still settle in this process, and must not reach the phone's storage when they do.
  const storage = {
    ...platform.storage,
    set: (key, text) => alive && platform.storage.set(key, text),
    remove: (key) => alive && platform.storage.remove(key),
  };
  const app = createAppStores({ firebase, platform: { ...platform, storage } });
  const stopRelay = relayPushes(platform);
  const kill = closeLater(() => {
    alive = false;
    stopRelay();
    app.close();
    return firebase.close();
  });
  const stores = () => ({ ...app.stores, ...app.stores.session.getState().memberStores });
  const state = (name) => stores()[name].getState();

  await eventually(() => assert.notEqual(state('session').stage, 'starting'));
  return { firebase, platform, stores, state, kill };
};

export default launchApp;
