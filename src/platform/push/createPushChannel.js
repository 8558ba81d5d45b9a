import notifee, { AndroidDefaults, AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { COLORS } from '../../styles/theme.js';

const DECIDED_KEY = 'system/notificationsDecided';
const FIRST_ANDROID_API_WITH_PROMPT = 33;

// A reply is shown and never heard or felt, unless the viewer changes that in the system's settings.
const BANNERS_ONLY = { alert: true, badge: false, sound: false, carPlay: false };
const CHANNEL = { id: 'replies', name: 'Replies', importance: AndroidImportance.DEFAULT, vibration: false };
const ANDROID_LOOK = {
  channelId: CHANNEL.id,
  smallIcon: 'ic_notification',
  color: COLORS.accentRing,
  defaults: [AndroidDefaults.LIGHTS],
  pressAction: { id: 'default' },
};

// notifee gives the permission and the display. `pushes` brings the token, the messages and the taps.
const createPushChannel = ({ storage, pushes }) => {
  // Android says "denied" before it has ever asked, so the app remembers for itself whether there was a decision.
  const isYetToAsk = () => (
    Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_WITH_PROMPT && !storage.get(DECIDED_KEY)
  );
  const noteDecision = () => isYetToAsk() && storage.set(DECIDED_KEY, 'true');

  const getPermission = async () => {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      noteDecision();
      return await notifee.isChannelBlocked(CHANNEL.id) ? 'denied' : 'granted';
    }
    return authorizationStatus === AuthorizationStatus.NOT_DETERMINED || isYetToAsk() ? 'undecided' : 'denied';
  };

  return {
    ...pushes,
    getPermission,

    requestPermission: async () => {
      await notifee.requestPermission(BANNERS_ONLY);
      noteDecision();
      return getPermission();
    },

    showLocal: async (push) => {
      const { id, title, body } = push;
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification({ id, title, body, data: push, android: ANDROID_LOOK });
    },

    clearShown: () => notifee.cancelDisplayedNotifications(),

    // notifee's own call does nothing on iOS.
    openSystemSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),
  };
};

export default createPushChannel;
