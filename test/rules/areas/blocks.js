import { where } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { block, NEW_BLOCK } from '../support/actions.js';
import { cannot, only } from '../support/cases.js';
import { AN_ID, fieldCases, NOT_A_TEXT, NOT_AN_ID, NOT_NOW, NOT_THE_CALLER, ofLength } from '../support/fields.js';
import { readByOwner } from '../support/ownership.js';
import { ADA, BEN, otherMember, owner } from '../support/people.js';
import { list, remove, set } from '../support/requests.js';

const BLOCK = paths.block(ADA, BEN);
const given = { [BLOCK]: NEW_BLOCK };

export default [
  ...readByOwner(BLOCK, { ownerField: 'blockerId', given }),
  cannot('find out who blocks them', list('blocks', where('blockedId', '==', BEN)), { as: otherMember, given }),
  ...only([owner], 'create a block', block()),
  ...only([owner], 'write a block again', block(), { given }),
  ...only([owner], 'delete a block', remove(BLOCK), { given }),
  ...only([owner], 'delete a block that does not exist', remove(BLOCK)),
  cannot("file a block under another blocker's id", set(paths.block('cy', BEN), NEW_BLOCK)),
  cannot("file a block under another blocked member's id", set(paths.block(ADA, 'cy'), NEW_BLOCK)),

  ...fieldCases('a block', {
    valid: NEW_BLOCK,
    write: block,
    accepted: {
      blockedId: AN_ID,
      blockedHandle: { 'null, as for a deleted user': null, ...ofLength(3), ...ofLength(20) },
    },
    refused: {
      blockerId: NOT_THE_CALLER,
      blockedId: { 'their own': ADA, ...NOT_AN_ID },
      blockedHandle: { 'two words': 'ben tv', ...ofLength(2), ...ofLength(21), ...NOT_A_TEXT },
      createdAt: NOT_NOW,
    },
  }),
];
