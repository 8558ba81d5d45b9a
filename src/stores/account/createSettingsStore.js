import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { roomKey } from '../../../domain/ids.js';
import { DEFAULT_SETTINGS, MAX_MUTED_ROOMS, pauseEnd } from '../../../domain/settings.js';
import createMirror from '../createMirror.js';
import createOutbox from '../createOutbox.js';

const FIELDS = z.object({
  soundsOn: z.boolean(),
  replyNotifications: z.boolean(),
  pauseUntil: z.number().nullable(),
  askedPushPermission: z.boolean(),
  firstPostAt: z.number().nullable(),
  mutedRooms: z.array(z.string()),
  foldSeenFurther: z.boolean(),
}).partial();

// What each kind of waiting change does to the settings on show.
const EFFECTS = {
  change: (_, { fields }) => fields,
  mute: ({ mutedRooms }, { key }) => ({ mutedRooms: [...new Set([...mutedRooms, key])] }),
  unmute: ({ mutedRooms }, { key }) => ({ mutedRooms: mutedRooms.filter((muted) => muted !== key) }),
  firstPost: ({ firstPostAt }, { at }) => ({ firstPostAt: firstPostAt ?? at, askedPushPermission: true }),
};

const CHANGE = z.object({ kind: z.enum(Object.keys(EFFECTS)), fields: FIELDS.optional(), key: z.string().optional() });

const createSettingsStore = (context) => {
  const { services: { settings: service }, toasts, uid } = context;
  const onChange = () => store.setState(snapshot());

  const confirmed = createMirror(context, {
    name: 'settings',
    schema: FIELDS.extend({ userId: z.string() }),
    key: 'userId',
    watch: service.watch,
    read: service.read,
    onChange,
  });
  const outbox = createOutbox(context, {
    name: 'settingsChanges',
    schema: CHANGE,
    send: async (change) => {
      await service[change.kind](change);
      await confirmed.catchUp(uid);
    },
    onChange,
    onRefused: () => toasts.getState().show("That setting couldn't be saved."),
  });

  const snapshot = () => ({
    loaded: confirmed.isLoaded(),
    unsynced: outbox.changes().length,
    values: outbox.changes().reduce(
      (values, change) => ({ ...values, ...EFFECTS[change.kind](values, change) }),
      { ...DEFAULT_SETTINGS, ...confirmed.records().get(uid) },
    ),
  });

  const store = createStore((_, get) => ({
    ...snapshot(),
    change: (fields) => outbox.add({ kind: 'change', fields }),
    pause: (length) => get().change({ pauseUntil: pauseEnd(length, Date.now()) }),
    resume: () => get().change({ pauseUntil: null }),
    noteFirstPost: () => outbox.add({ kind: 'firstPost' }),

    setMuted: (room, muted) => {
      if (muted && get().values.mutedRooms.length >= MAX_MUTED_ROOMS) {
        toasts.getState().show(`You can mute ${MAX_MUTED_ROOMS} rooms. Unmute one in Settings first.`);
      } else {
        outbox.add({ kind: muted ? 'mute' : 'unmute', key: roomKey(room) });
      }
    },
  }));
  return store;
};

export default createSettingsStore;
