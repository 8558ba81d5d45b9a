import { serverTimestamp } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { newMessage, post } from '../support/actions.js';
import { can, cannot, only } from '../support/cases.js';
import { fieldCases, NOT_A_BOOLEAN, NOT_A_TEXT, NOT_NOW, NOT_THE_CALLER, ofLength } from '../support/fields.js';
import { ADA, BEN, owner } from '../support/people.js';
import { merge, together, update } from '../support/requests.js';
import { ALSO_OPEN, BENS_POST, messageBy, OPEN } from '../support/world.js';

const GOOD_TEXTS = {
  ...ofLength(1),
  ...ofLength(1000),
  '500 emoji of two units each': '😂'.repeat(500),
  '1000 characters of three bytes each': '語'.repeat(1000),
  'several lines': 'No.\n\nNo way.',
  'an emoji held together by joiners': '👩\u200d👩\u200d👧',
};

const BAD_TEXTS = {
  ...ofLength(0),
  ...ofLength(1001),
  '501 emoji of two units each': '😂'.repeat(501),
  'led by a space': ' Wow',
  'ended by a space': 'Wow ',
  'ended by a line break': 'Wow\n',
  'only spaces': '   ',
  'only no-break and wide spaces': '\u00a0\u3000',
  'only zero-width characters': '\u200b\u2060',
  'only control characters': '\u007f\u0085',
  'only Hangul fillers': '\u3164\u3164',
  'white space between invisible characters': '\u200b \t\n\f\r\u200b',
  ...NOT_A_TEXT,
};

const replyTo = (replyToId) => post({ data: newMessage({ replyToId }) });
const givenMessage = (room, id) => ({ given: { [paths.message(room, id)]: messageBy(BEN, room) } });

export default [
  ...only([owner], "post in the owner's name", post()),
  can('reply and record a first post in one commit', together(
    replyTo(BENS_POST),
    merge(paths.settings(ADA), { userId: ADA, firstPostAt: serverTimestamp() }),
  )),
  cannot('send the same message twice', post({ slot: '1' }), { after: [post()] }),
  cannot("post over another member's message", post({ id: BENS_POST })),
  cannot('alter a message in the commit that posts it', together(
    post(),
    update(paths.message(OPEN, 'new'), { authorHandle: 'ben_tv' }),
  )),

  can('give a message an id of length 128', post({ id: 'a'.repeat(128) })),
  cannot('give a message an id of length 129', post({ id: 'a'.repeat(129) })),
  cannot('give a message an id with an underscore', post({ id: 'a_b' })),

  cannot('reply to a message in another room', replyTo('elsewhere'), givenMessage(ALSO_OPEN, 'elsewhere')),
  cannot('reply to a message by a number in place of its id', replyTo(7), givenMessage(OPEN, '7')),
  cannot('reply to a document below a message', replyTo('a/drafts/b'), givenMessage(OPEN, 'a/drafts/b')),

  ...fieldCases('a message', {
    valid: newMessage(),
    write: (data) => post({ data }),
    accepted: {
      authorAhead: { true: true },
      text: GOOD_TEXTS,
      replyToId: { 'a message in the room': BENS_POST },
    },
    refused: {
      episodeId: { 'another open room': ALSO_OPEN, null: null },
      authorId: NOT_THE_CALLER,
      authorHandle: { "another member's": 'ben_tv', 'in other letter case': 'ADA_TV', null: null },
      authorAhead: NOT_A_BOOLEAN,
      text: BAD_TEXTS,
      replyToId: { 'a message that was never sent': 'unsent', 'its own id': 'new', ...ofLength(0), ...NOT_A_TEXT },
      createdAt: NOT_NOW,
      hidden: { true: true, ...NOT_A_BOOLEAN },
      flagged: { true: true, ...NOT_A_BOOLEAN },
      erased: { true: true },
      veiled: { false: false },
      reactionCounts: { 'made up': { '🔥': 99 } },
    },
  }),
];
