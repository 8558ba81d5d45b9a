import { limit, orderBy, where } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { can, cannot, nobodyCan, only } from '../support/cases.js';
import { fieldCases, NOT_A_BOOLEAN, NOT_THE_CALLER } from '../support/fields.js';
import { ADA, owner } from '../support/people.js';
import { get, list, listGroup, remove, set, update } from '../support/requests.js';
import { FUTURE, PAST } from '../support/world.js';

const NOTICE = paths.notice('warning');
const WARNING = { userId: ADA, reason: 'spoiler', read: false, createdAt: PAST };
const OWNED = where('userId', '==', ADA);
const NEWEST = list('notices', OWNED, orderBy('createdAt', 'desc'), limit(50));
const MARK_READ = update(NOTICE, { read: true });

const given = { [NOTICE]: WARNING };

export default [
  ...only([owner], 'get a notice', get(NOTICE), { given }),
  ...only([owner], "list the owner's notices", NEWEST, { given }),
  ...nobodyCan("list everyone's notices", list('notices'), { given }),
  cannot('query notices as a collection group', listGroup('notices', OWNED), { given }),
  ...nobodyCan('create a notice', set(NOTICE, WARNING)),
  ...nobodyCan('delete a notice', remove(NOTICE), { given }),
  ...only([owner], 'mark a notice read', MARK_READ, { given }),
  can('mark a notice read twice', MARK_READ, { given, after: [MARK_READ] }),

  ...fieldCases('a change to a notice', {
    valid: { read: true },
    write: (data) => update(NOTICE, data),
    given,
    refused: {
      read: { false: false, ...NOT_A_BOOLEAN },
      userId: NOT_THE_CALLER,
      reason: { changed: 'other' },
      createdAt: { changed: FUTURE },
    },
  }),
];
