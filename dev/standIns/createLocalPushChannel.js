import { createStore } from 'zustand/vanilla';
import { PUSHES } from '../emulators/project.js';
import { readDeliveries } from './emulatorQueries.js';

const POLL_MS = 300;

// Stands in for a push vendor: a fixed token for each installation, and delivery of what the local sender sent to it.
export const createLocalPushTransport = ({ installationId, isListening = () => true, ...emulators }) => {
  const token = `local-${installationId}`;

  return {
    getToken: async () => token,

    onMessage: (handler) => {
      const since = Date.now();
      const delivered = new Set();
      const poll = async () => {
        const pushes = await readDeliveries(emulators, PUSHES, ['token', token]).catch(() => []);
        for (const { id, sentAt, message } of pushes.reverse()) {
          if (Date.parse(sentAt) >= since && !delivered.has(id)) {
            delivered.add(id);
            handler(message);
          }
        }
      };
      const timer = setInterval(() => isListening() && poll(), POLL_MS);
      return () => clearInterval(timer);
    },
  };
};

// The whole PushChannel, in-process. `system` plays the phone's part: the permission prompt and the notification tray.
const createLocalPushChannel = ({ permission = 'undecided', launchedBy = null, ...options }) => {
  const openHandlers = new Set();
  let unopened = launchedBy;

  const system = createStore((set) => ({
    permission,
    prompts: 0,
    answerPrompt: null,
    tray: [],
    settingsOpened: false,
    tap: (push) => {
      set(({ tray }) => ({ tray: tray.filter(({ id }) => id !== push.id) }));
      openHandlers.forEach((handler) => handler(push));
    },
  }));

  const prompt = () => new Promise((resolve) => {
    const answerPrompt = (answer) => {
      system.setState({ permission: answer, answerPrompt: null });
      resolve(answer);
    };
    system.setState(({ prompts }) => ({ prompts: prompts + 1, answerPrompt }));
  });

  const getPermission = async () => system.getState().permission;

  return {
    ...createLocalPushTransport({ ...options, isListening: () => system.getState().permission === 'granted' }),
    system,
    getPermission,
    requestPermission: () => (system.getState().permission === 'undecided' ? prompt() : getPermission()),
    showLocal: async (push) => system.setState(({ tray }) => ({ tray: [...tray, push] })),
    clearShown: async () => system.setState({ tray: [] }),
    openSystemSettings: async () => system.setState({ settingsOpened: true }),

    onOpen: (handler) => {
      openHandlers.add(handler);
      if (unopened) {
        handler(unopened);
        unopened = null;
      }
      return () => openHandlers.delete(handler);
    },
  };
};

export default createLocalPushChannel;
