import { arrayRemove, arrayUnion, deleteField, serverTimestamp } from 'firebase/firestore';
import { joinIds } from '../../../domain/ids.js';
import paths from '../../../domain/paths.js';
import { can, cannot, nobodyCan, only } from '../support/cases.js';
import { fieldCases, NOT_A_BOOLEAN, NOT_NOW, NOT_THE_CALLER } from '../support/fields.js';
import { readByOwner } from '../support/ownership.js';
import { ADA, owner } from '../support/people.js';
import { merge, remove } from '../support/requests.js';
import { ALSO_OPEN, FUTURE, OPEN, PAST, SHOW } from '../support/world.js';

const SETTINGS = paths.settings(ADA);
const SWITCHES = ['soundsOn', 'replyNotifications', 'askedPushPermission', 'foldSeenFurther'];
const ROOM = joinIds(SHOW, OPEN);
const LONGEST_ID = 'a'.repeat(128);

const given = { [SETTINGS]: { userId: ADA, firstPostAt: PAST, mutedRooms: [ROOM] } };

const change = (fields) => merge(SETTINGS, { userId: ADA, ...fields });
const everySwitch = (values) => Object.fromEntries(SWITCHES.map((name) => [name, values]));
const rooms = (length) => Array.from({ length }, (_, index) => joinIds(SHOW, `daily-${index}`));

export default [
  ...readByOwner(SETTINGS, { given }),
  ...only([owner], 'create settings', change({ soundsOn: true })),
  ...only([owner], 'change a setting', change({ soundsOn: true }), { given }),
  ...nobodyCan('delete settings', remove(SETTINGS), { given }),

  can('mute a room', change({ mutedRooms: arrayUnion(joinIds(SHOW, ALSO_OPEN)) }), { given }),
  can('unmute a room', change({ mutedRooms: arrayRemove(ROOM) }), { given }),
  can('unmute a room before they have any settings', change({ mutedRooms: arrayRemove(ROOM) })),
  cannot('stamp firstPostAt a second time', change({ firstPostAt: serverTimestamp() }), { given }),
  cannot('clear firstPostAt', change({ firstPostAt: null }), { given }),
  cannot('delete firstPostAt', change({ firstPostAt: deleteField() }), { given }),

  ...fieldCases('settings', {
    valid: { userId: ADA },
    write: (data) => merge(SETTINGS, data),
    accepted: {
      ...everySwitch({ true: true, false: false }),
      pauseUntil: { 'a time': FUTURE, null: null },
      firstPostAt: { "the server's time": serverTimestamp(), null: null },
      mutedRooms: {
        empty: [],
        '500 rooms': rooms(500),
        'a room with the longest ids': [joinIds(LONGEST_ID, LONGEST_ID)],
      },
    },
    refused: {
      userId: NOT_THE_CALLER,
      ...everySwitch(NOT_A_BOOLEAN),
      pauseUntil: { 'a text': FUTURE.toISOString(), 'a number': FUTURE.getTime() },
      firstPostAt: NOT_NOW,
      mutedRooms: {
        '501 rooms': rooms(501),
        '501 rooms packed into one entry': [rooms(501).join(' ')],
        'an episode id alone': [OPEN],
        'a room with an empty show id': [joinIds('', OPEN)],
        'a room with an empty episode id': [joinIds(SHOW, '')],
        'a room with too long a show id': [joinIds(`${LONGEST_ID}a`, OPEN)],
        'a room with too long an episode id': [joinIds(SHOW, `${LONGEST_ID}a`)],
        'a room with a path for its show': [joinIds('a/b', OPEN)],
        'a room with a path for its episode': [joinIds(SHOW, 'a/b')],
        'a room and an empty entry': [ROOM, ''],
        'a room and a number': [ROOM, 7],
        'a room and a map': [ROOM, { [ROOM]: true }],
        'a text': ROOM,
        'a map': { [ROOM]: true },
        null: null,
      },
    },
  }),
];
