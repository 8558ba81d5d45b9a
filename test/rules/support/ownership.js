import { where } from 'firebase/firestore';
import { cannot, nobodyCan, only } from './cases.js';
import { ADA, BEN, owner } from './people.js';
import { get, list, listGroup } from './requests.js';

// Tries every way to read a top-level collection whose documents name their owner in `ownerField`.
export const readByOwner = (path, { ownerField = 'userId', given } = {}) => {
  const [name] = path.split('/');
  const owned = where(ownerField, '==', ADA);
  return [
    ...only([owner], `get ${path}`, get(path), { given }),
    ...only([owner], `list the owner's ${name}`, list(name, owned), { given }),
    ...nobodyCan(`list everyone's ${name}`, list(name), { given }),
    cannot(`list another member's ${name} with their own`, list(name, where(ownerField, 'in', [ADA, BEN])), { given }),
    cannot(`query ${name} as a collection group`, listGroup(name, owned), { given }),
    ...only([owner], `learn that ${path} does not exist`, get(path), { given: { [path]: null } }),
  ];
};
