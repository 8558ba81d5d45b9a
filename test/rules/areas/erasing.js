import { deleteField, serverTimestamp } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { erase, ERASED } from '../support/actions.js';
import { can, cannot, nobodyCan, only } from '../support/cases.js';
import { fieldCases, NOT_A_BOOLEAN, NOT_THE_CALLER } from '../support/fields.js';
import { ADA, moderator, owner } from '../support/people.js';
import { remove, update } from '../support/requests.js';
import { ADAS_POST, ALSO_OPEN, BENS_POST, messageBy, OPEN } from '../support/world.js';

const MESSAGE = paths.message(OPEN, ADAS_POST);
const REPORTED = { [MESSAGE]: { ...messageBy(ADA, OPEN), flagged: true, veiled: true, reactionCounts: { '😡': 3 } } };

export default [
  ...only([owner], "erase the owner's message", erase()),
  ...nobodyCan('edit a message', update(MESSAGE, { text: 'Second thoughts' })),
  ...nobodyCan('delete a message', remove(MESSAGE)),
  can('erase a message twice', erase(), { after: [erase()] }),
  cannot('bring an erased message back', update(MESSAGE, { text: 'Back', erased: false }), { after: [erase()] }),
  cannot('hide a message directly, even in a room open to them', update(MESSAGE, { text: '', hidden: true }), {
    as: moderator,
    given: { [paths.mark(moderator.uid, OPEN)]: { userId: moderator.uid, episodeId: OPEN } },
  }),

  ...fieldCases('an erasure', {
    valid: ERASED,
    write: (data) => update(MESSAGE, data),
    given: REPORTED,
    refused: {
      text: { 'new words': 'Second thoughts', null: null, deleted: deleteField() },
      erased: { false: false, ...NOT_A_BOOLEAN },
      episodeId: { changed: ALSO_OPEN },
      authorId: NOT_THE_CALLER,
      authorHandle: { deleted: deleteField() },
      authorAhead: { changed: true },
      replyToId: { changed: BENS_POST },
      createdAt: { changed: serverTimestamp() },
      slot: { changed: '1' },
      hidden: { changed: true },
      flagged: { cleared: false },
      veiled: { cleared: false },
      reactionCounts: { cleared: {} },
    },
  }),
];
