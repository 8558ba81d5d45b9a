import { arrayRemove, arrayUnion } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { mark, newProgress, setMark, setProgress, unmark } from '../support/actions.js';
import { can, cannot, nobodyCan, only } from '../support/cases.js';
import { fieldCases, NOT_A_TEXT, NOT_NOW, NOT_THE_CALLER } from '../support/fields.js';
import { readByOwner } from '../support/ownership.js';
import { ADA, BEN, owner } from '../support/people.js';
import { remove, set, together } from '../support/requests.js';
import { ALSO_LOCKED, ALSO_OPEN, LOCKED, NEW_SHOW, OPEN, PILOT, SHOW } from '../support/world.js';

const PROGRESS = paths.progress(ADA, SHOW);
const WATCHED = [OPEN, ALSO_OPEN];
const LONG_RUN = {
  given: { [PROGRESS]: newProgress([...WATCHED, ...Array.from({ length: 10_000 }, (_, index) => `daily-${index}`)]) },
};

const markWith = (watchedIds) => together(setMark(LOCKED), setProgress(watchedIds));
const unmarkWith = (watchedIds) => together(remove(paths.mark(ADA, OPEN)), setProgress(watchedIds));

export default [
  ...readByOwner(PROGRESS),
  ...only([owner], 'start progress with a first mark', mark(PILOT, NEW_SHOW)),
  ...only([owner], 'extend progress with a mark', markWith([...WATCHED, LOCKED])),
  ...nobodyCan('delete progress', remove(PROGRESS)),
  cannot("copy progress to another member's id", together(
    mark(PILOT, NEW_SHOW),
    set(paths.progress(BEN, NEW_SHOW), newProgress([PILOT], NEW_SHOW)),
  )),

  can('mark an episode beside ten thousand others', mark(LOCKED), LONG_RUN),
  cannot('list an episode that has no mark', setProgress(arrayUnion(LOCKED))),
  cannot('list a second episode with one mark', markWith(arrayUnion(LOCKED, ALSO_LOCKED))),
  cannot('list an episode twice', setProgress([...WATCHED, OPEN])),
  cannot('list an episode again as a path', setProgress(arrayUnion(`${OPEN}/`))),
  cannot("list an episode in another show's progress", setProgress([OPEN], NEW_SHOW)),
  cannot('swap an earlier entry while marking', markWith([OPEN, ALSO_LOCKED, LOCKED])),
  cannot('start progress with no episode', setProgress([], NEW_SHOW)),

  can('unmark an episode beside ten thousand others', unmark(OPEN), LONG_RUN),
  can('empty progress by unmarking the last episode', unmark(OPEN), { after: [unmark(ALSO_OPEN)] }),
  cannot('drop an episode that keeps its mark', setProgress(arrayRemove(OPEN))),
  cannot('drop a second episode with one mark', unmarkWith(arrayRemove(...WATCHED))),
  cannot('swap in another episode while unmarking', unmarkWith([ALSO_OPEN, LOCKED])),
  cannot('reorder progress', setProgress([ALSO_OPEN, OPEN])),

  ...fieldCases('progress', {
    valid: newProgress([PILOT], NEW_SHOW),
    write: (data) => together(setMark(PILOT, NEW_SHOW), set(paths.progress(ADA, NEW_SHOW), data)),
    refused: {
      userId: NOT_THE_CALLER,
      showId: { 'another show': SHOW, ...NOT_A_TEXT },
      watchedIds: { 'a text': PILOT, 'a map': { [PILOT]: true }, null: null },
      updatedAt: NOT_NOW,
    },
  }),
];
