import { where } from 'firebase/firestore';
import { cannot, writtenByServer } from '../support/cases.js';
import { ADA, BEN, moderator, otherMember } from '../support/people.js';
import { list } from '../support/requests.js';

const STANDING = `standings/${ADA}`;

// Ben has reported Ada, and neither may read what came of it.
const given = {
  'reports/first': { reporterId: BEN, reportedUserId: ADA, state: 'open' },
  'cases/first': { reportedUserId: ADA, state: 'open' },
  'decisions/first': { userId: ADA, action: 'warn' },
  [STANDING]: { openReports: 1 },
};

export default [
  ...Object.keys(given).flatMap((path) => (
    writtenByServer(path, { getters: [moderator], listers: path === STANDING ? [] : [moderator], given })
  )),
  cannot('list the reports about them', list('reports', where('reportedUserId', '==', ADA)), { given }),
  cannot('list their own reports', list('reports', where('reporterId', '==', BEN)), { as: otherMember, given }),
];
