import notifee, { EventType } from '@notifee/react-native';
import { z } from 'zod';
import log from '../../utils/log.js';
import createInbox from './createInbox.js';

const PUSH = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  userId: z.string(),
  showId: z.string(),
  episodeId: z.string(),
  messageId: z.string(),
});

const receiveMessages = (transport) => {
  const messages = createInbox();
  transport?.onMessage(async (message) => {
    const push = PUSH.safeParse(message).data;
    if (push) {
      await messages.put(push);
    } else {
      log.warn('The transport delivered something that is not one of our pushes.');
    }
  });
  return messages.subscribe;
};

const receiveTaps = () => {
  const taps = createInbox();
  const tappedIds = new Set();

  // The tap that starts the app is reported twice: as an event, and as the initial notification.
  const noteTap = ({ notification }) => {
    const push = PUSH.safeParse(notification?.data).data;
    if (push && !tappedIds.has(push.id)) {
      tappedIds.add(push.id);
      taps.put(push);
    }
  };
  const noteEvent = async ({ type, detail }) => type === EventType.PRESS && noteTap(detail);

  notifee.onForegroundEvent(noteEvent);
  notifee.onBackgroundEvent(noteEvent);
  // Reopened from Android's recent apps, the app is told of an old tap again, but without its press action.
  notifee.getInitialNotification()
    .then((initial) => initial?.pressAction && noteTap(initial))
    .catch(() => log.warn('The notification that opened the app could not be read.'));
  return taps.subscribe;
};

// The half of the PushChannel that must listen from the bundle's first moment, before the storage has opened.
const receivePushes = (transport) => ({
  getToken: async () => await transport?.getToken() ?? null,
  onMessage: receiveMessages(transport),
  onOpen: receiveTaps(),
});

export default receivePushes;
