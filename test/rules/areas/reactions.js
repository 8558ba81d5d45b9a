import { joinIds } from '../../../domain/ids.js';
import paths from '../../../domain/paths.js';
import { newReaction, react } from '../support/actions.js';
import { can, cannot, nobodyCan, only } from '../support/cases.js';
import { fieldCases, NOT_A_TEXT, NOT_THE_CALLER, ofLength } from '../support/fields.js';
import { ADA, BEN, owner } from '../support/people.js';
import { remove, update } from '../support/requests.js';
import { ADAS_POST, ADAS_REACTION, ALSO_OPEN, BENS_POST, FUTURE, OPEN, PAST } from '../support/world.js';

const REACTION = paths.reaction(OPEN, ADAS_REACTION);
const NO_REACTION = paths.reaction(OPEN, { ...ADAS_REACTION, emoji: '😢' });

export default [
  ...only([owner], "react in the owner's name", react()),
  ...nobodyCan('change a reaction', update(REACTION, { emoji: '🔥' })),
  ...only([owner], "take back the owner's reaction", remove(REACTION)),
  ...only([owner], 'take back a reaction that the owner never made', remove(NO_REACTION)),

  can('add a second emoji to a message', react({ data: newReaction({ messageId: BENS_POST }) })),
  cannot('add the same emoji twice', react({ slot: '1' }), { after: [react()] }),
  cannot('react to a message in another room', react({ room: ALSO_OPEN })),
  cannot("file a reaction under another member's id", react({ id: joinIds(ADAS_POST, BEN, '🔥') })),
  cannot("file a reaction under another message's id", react({ id: joinIds(BENS_POST, ADA, '🔥') })),
  cannot("file a reaction under another emoji's id", react({ id: joinIds(ADAS_POST, ADA, '😢') })),

  ...fieldCases('a reaction', {
    valid: newReaction(),
    write: (data) => react({ data }),
    accepted: {
      emoji: { love: '❤️', laughter: '😂', surprise: '😮', sadness: '😢', anger: '😡', fire: '🔥' },
    },
    refused: {
      messageId: { 'a message that was never sent': 'unsent', ...NOT_A_TEXT },
      userId: NOT_THE_CALLER,
      emoji: {
        'outside the set': '👍',
        'a word': 'unlisted',
        'two of the set': '🔥🔥',
        'a heart without its variation selector': '\u2764',
        ...ofLength(0),
        ...NOT_A_TEXT,
      },
      messageCreatedAt: { "not the message's time": FUTURE, 'a number': PAST.getTime() },
    },
  }),
];
