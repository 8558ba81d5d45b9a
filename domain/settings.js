import { DAY, HOUR, WEEK } from './durations.js';
import { roomKey } from './ids.js';

export const MAX_MUTED_ROOMS = 500;
export const UNTIL_RESUMED = Date.UTC(9999, 0, 1);

export const DEFAULT_SETTINGS = {
  soundsOn: false,
  replyNotifications: true,
  pauseUntil: null,
  askedPushPermission: false,
  firstPostAt: null,
  mutedRooms: [],
  foldSeenFurther: false,
};

export const PAUSES = [
  { label: '1 h', length: HOUR },
  { label: '8 h', length: 8 * HOUR },
  { label: '24 h', length: DAY },
  { label: '1 week', length: WEEK },
  { label: 'Until I resume', length: Infinity },
];

export const pauseEnd = (length, now) => Math.min(now + length, UNTIL_RESUMED);

export const isPaused = ({ pauseUntil }, now) => pauseUntil !== null && pauseUntil > now;

export const isMuted = ({ mutedRooms }, room) => mutedRooms.includes(roomKey(room));

export const wantsPush = (settings, room, now) => (
  settings.replyNotifications && !isPaused(settings, now) && !isMuted(settings, room)
);
