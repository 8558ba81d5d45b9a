import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { SECOND } from '../../../domain/durations.js';
import log from '../../utils/log.js';
import withDeadline from '../../utils/withDeadline.js';

const SIGN_OUT_PATIENCE_MS = 3 * SECOND;

// `permission` is the system's: `undecided`, `granted` or `denied`. `opened` is a push that the viewer has just tapped.
const createPushStore = ({ platform, services, connection, settings, uid, onClose }) => {
  const { pushChannel, device: { installationId, os } } = platform;
  let registeredToken = null;

  const registerDevice = async () => {
    const pushToken = await pushChannel.getToken();
    if (pushToken && pushToken !== registeredToken) {
      await services.devices.register({ installationId, pushToken, platform: os });
      registeredToken = pushToken;
    }
  };

  const followPermission = async (answer) => {
    try {
      const permission = await answer;
      store.setState({ permission });
      if (permission === 'granted' && connection.getState().connected) {
        await registerDevice();
      }
    } catch {
      log.warn('This device could not be registered for pushes yet.');
    }
  };
  const recheck = () => followPermission(pushChannel.getPermission());

  const store = createStore((set, get) => ({
    permission: 'undecided',
    opened: null,

    askPermission: () => followPermission(pushChannel.requestPermission()),

    notePosted: () => {
      const { loaded, values, noteFirstPost } = settings.getState();
      if (loaded && !values.askedPushPermission) {
        noteFirstPost();
        get().askPermission();
      }
    },

    forgetOpened: () => set({ opened: null }),

    removeDevice: () => withDeadline(services.devices.remove(installationId), SIGN_OUT_PATIENCE_MS)
      .catch(() => log.warn('This device stays registered, and its pushes will not be shown.')),
  }));

  recheck();
  // The viewer may be back from the system's settings, or a registration may have been waiting for the server.
  onClose(connection.subscribe((now, before) => shallow(now, before) || recheck()));
  onClose(pushChannel.onOpen((push) => push.userId === uid && store.setState({ opened: push })));
  return store;
};

export default createPushStore;
