import createAccountStores from './account/createAccountStores.js';
import createCatalogueStores from './catalogue/createCatalogueStores.js';
import createLifetime from './createLifetime.js';
import createPreferenceStores from './preferences/createPreferenceStores.js';
import createRoomStores from './rooms/createRoomStores.js';
import createSafetyStores from './safety/createSafetyStores.js';
import createTrackerStores from './tracker/createTrackerStores.js';

// Each group is handed the stores of the groups before it.
const GROUPS = [
  createCatalogueStores,
  createTrackerStores,
  createSafetyStores,
  createPreferenceStores,
  createRoomStores,
  createAccountStores,
];

// Made anew for each member who signs in, so nothing in memory passes from one account to the next.
const createMemberStores = (context) => {
  const { onClose, close } = createLifetime();
  const stores = {};
  for (const createGroup of GROUPS) {
    Object.assign(stores, createGroup({ ...context, ...stores, onClose }));
  }
  return { stores, close };
};

export default createMemberStores;
