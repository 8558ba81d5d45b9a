import { ALLOWED, REFUSED } from './outcomes.js';
import { EVERYONE, owner } from './people.js';
import { get, list, remove, set, update } from './requests.js';

// A case is one request and the outcome that the rules must give it. Its circumstances are all optional:
//   as     who asks, if not the owner
//   given  documents that differ from the world's, by path, with null for none; a function where they tell the time
//   after  requests that the same person makes first
const expecting = (outcome, verb) => (action, request, { as = owner, given = {}, after = [] } = {}) => (
  { title: `${as.name} ${verb} ${action}`, outcome, request, as, given, after }
);

export const can = expecting(ALLOWED, 'can');
export const cannot = expecting(REFUSED, 'cannot');

// Tries one request as everyone.
export const only = (people, action, request, circumstances) => EVERYONE.map((person) => (
  (people.includes(person) ? can : cannot)(action, request, { ...circumstances, as: person })
));

export const nobodyCan = (action, request, circumstances) => only([], action, request, circumstances);

// Tries every operation, as everyone, on a document that only the server writes.
export const writtenByServer = (path, { getters = [], listers = getters, given } = {}) => {
  const parent = path.slice(0, path.lastIndexOf('/'));
  return [
    ...only(getters, `get ${path}`, get(path), { given }),
    ...only(listers, `list ${parent}`, list(parent), { given }),
    ...nobodyCan(`add to ${parent}`, set(`${parent}/new`, { userId: owner.uid }), { given }),
    ...nobodyCan(`update ${path}`, update(path, { userId: owner.uid }), { given }),
    ...nobodyCan(`delete ${path}`, remove(path), { given }),
  ];
};
