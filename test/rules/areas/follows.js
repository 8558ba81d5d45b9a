import { serverTimestamp } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { cannot, only } from '../support/cases.js';
import { fieldCases, NOT_A_TEXT, NOT_NOW, NOT_THE_CALLER } from '../support/fields.js';
import { readByOwner } from '../support/ownership.js';
import { ADA, BEN, owner } from '../support/people.js';
import { remove, set } from '../support/requests.js';
import { NEW_SHOW, SHOW } from '../support/world.js';

const NEW_FOLLOW = { userId: ADA, showId: NEW_SHOW, createdAt: serverTimestamp() };

const follow = (data) => set(paths.follow(ADA, data.showId), data);

export default [
  ...readByOwner(paths.follow(ADA, SHOW)),
  ...only([owner], 'create a follow', follow(NEW_FOLLOW)),
  ...only([owner], 'write a follow again', follow({ ...NEW_FOLLOW, showId: SHOW })),
  ...only([owner], 'delete a follow', remove(paths.follow(ADA, SHOW))),
  ...only([owner], 'delete a follow that does not exist', remove(paths.follow(ADA, NEW_SHOW))),
  cannot("file a follow under another member's id", set(paths.follow(BEN, NEW_SHOW), NEW_FOLLOW)),
  cannot("file a follow under another show's id", set(paths.follow(ADA, SHOW), NEW_FOLLOW)),

  ...fieldCases('a follow', {
    valid: NEW_FOLLOW,
    write: follow,
    refused: {
      userId: NOT_THE_CALLER,
      showId: { 'not in the catalogue': 'unknown', ...NOT_A_TEXT },
      createdAt: NOT_NOW,
    },
  }),
];
