import assert from 'node:assert/strict';
import createAppStores from '../../src/stores/createAppStores.js';
import relayPushes from '../../src/stores/notifications/relayPushes.js';
import { isRoomOpen } from '../../src/stores/tracker/trackShow.js';
import connectAs from './connectAs.js';
import createTestPlatform from './createTestPlatform.js';
import eventually from './eventually.js';
import { closeLater } from './opened.js';

// The app without its screens: the real services and stores, signed in as `member` (or as nobody).
// `ports` routes it through a proxy.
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
  const stores = () => ({ ...app.stores, ...app.stores.session.getState().stores });
  const state = (name) => stores()[name].getState();
  // A read answers after all earlier listeners have, which keeps a test's next write from overlapping their start.
  const listening = async () => state('connection').connected && state('tracker').readWatchedAt('any').catch(() => {});

  await eventually(() => assert.notEqual(state('session').stage, 'starting'));
  return {
    firebase,
    platform,
    stores,
    state,
    kill,
    listening,
    setOnline: platform.connectivity.set,

    relaunch: async () => {
      await kill();
      return launchApp(member, { platform, ports });
    },

    // Resolves once the member's own data has loaded and no change is waiting.
    synced: () => eventually(() => {
      assert.ok(state('tracker').loaded && state('settings').loaded && state('blocks').ready);
      assert.equal(state('account').countUnsynced(), 0);
    }).then(listening),

    // Waits for the room to open and, where there is a connection, for the server's first page.
    enter: async (place) => {
      await eventually(() => assert.ok(isRoomOpen(state('tracker'), place), 'The room is locked.'));
      const room = state('rooms').enter(place);
      await eventually(() => assert.ok(room.timeline.getState().heard || !state('connection').connected));
      await listening();
      return {
        ...room,
        leave: () => state('rooms').leave(room),
        texts: () => room.timeline.getState().messages.map(({ text }) => text),
        say: (text) => {
          room.composer.getState().write(text);
          return room.composer.getState().send();
        },
      };
    },
  };
};

export default launchApp;
