import { where } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { can, cannot, writtenByServer } from '../support/cases.js';
import { ADA, leaver, newcomer, owner } from '../support/people.js';
import { get, list, set, update } from '../support/requests.js';

const NEW_PROFILE = paths.user(newcomer.uid);

export default [
  ...writtenByServer(paths.user(ADA), { getters: [owner, leaver], listers: [] }),
  can('look for their own profile', get(NEW_PROFILE), { as: newcomer }),
  cannot('skip the age check by making their own profile', set(NEW_PROFILE, { handle: 'nia' }), { as: newcomer }),
  cannot('make themselves a moderator', update(paths.user(ADA), { role: 'moderator' })),
  cannot('find a profile by its handle', list('users', where('handle', '==', 'ben_tv'))),
];
