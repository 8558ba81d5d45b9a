import { arrayUnion, serverTimestamp } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { mark, newMark, setMark, setProgress, unmark } from '../support/actions.js';
import { can, cannot, nobodyCan, only } from '../support/cases.js';
import { fieldCases, NOT_A_TEXT, NOT_NOW, NOT_THE_CALLER } from '../support/fields.js';
import { readByOwner } from '../support/ownership.js';
import { ADA, BEN, owner } from '../support/people.js';
import { remove, set, together } from '../support/requests.js';
import { LOCKED, NEW_SHOW, OPEN, PILOT, SHOW } from '../support/world.js';

const episodeWith = (id, fields) => ({ given: { [paths.episode(id)]: { showId: SHOW, ...fields } } });

export default [
  ...readByOwner(paths.mark(ADA, OPEN)),
  ...only([owner], 'create a mark', mark(LOCKED)),
  ...nobodyCan('write a mark again', setMark(OPEN)),
  ...only([owner], 'delete a mark', unmark(OPEN)),

  can('follow a show and mark its first episode in one commit', together(
    set(paths.follow(ADA, NEW_SHOW), { userId: ADA, showId: NEW_SHOW, createdAt: serverTimestamp() }),
    mark(PILOT, NEW_SHOW),
  )),
  can('mark an episode that they unmarked', mark(OPEN), { after: [unmark(OPEN)] }),
  cannot('mark an episode that is marked', mark(OPEN)),
  cannot('unmark an episode that is not marked', unmark(LOCKED)),
  cannot('create a mark that progress does not list', setMark(LOCKED)),
  cannot('create a mark in a show that has no progress', setMark(PILOT, NEW_SHOW)),
  cannot('delete a mark that progress still lists', remove(paths.mark(ADA, OPEN))),

  cannot("copy a mark to another member's id", together(
    mark(PILOT, NEW_SHOW),
    set(paths.mark(BEN, PILOT), newMark(PILOT, NEW_SHOW)),
  )),
  cannot("copy a mark to another episode's id", together(mark(LOCKED), set(paths.mark(ADA, PILOT), newMark(LOCKED)))),
  cannot("delete another member's mark of an episode that they have not watched", remove(paths.mark(BEN, LOCKED))),

  cannot('mark an episode that is not in the catalogue', mark('unknown')),
  cannot('mark an episode as part of another show', mark(PILOT, SHOW)),
  cannot('mark a retired episode', mark(LOCKED), episodeWith(LOCKED, { retired: true })),
  can('unmark a retired episode', unmark(OPEN), episodeWith(OPEN, { retired: true })),
  can('mark an episode that does not say whether it is retired', mark(LOCKED), episodeWith(LOCKED, {})),

  ...fieldCases('a mark', {
    valid: newMark(LOCKED),
    write: (data) => together(set(paths.mark(ADA, LOCKED), data), setProgress(arrayUnion(LOCKED))),
    refused: { userId: NOT_THE_CALLER, episodeId: NOT_A_TEXT, showId: NOT_A_TEXT, watchedAt: NOT_NOW },
  }),
];
