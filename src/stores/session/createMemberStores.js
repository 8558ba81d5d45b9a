import createMemberServices from '../../services/createMemberServices.js';
import createAccountStore from '../account/createAccountStore.js';
import createSettingsStore from '../account/createSettingsStore.js';
import createCatalogueStore from '../catalogue/createCatalogueStore.js';
import createSearchStore from '../catalogue/createSearchStore.js';
import createPushStore from '../notifications/createPushStore.js';
import createReplyStore from '../notifications/createReplyStore.js';
import createActivityStore from '../rooms/createActivityStore.js';
import createRoomsStore from '../rooms/createRoomsStore.js';
import createBlockStore from '../safety/createBlockStore.js';
import createModerationStore from '../safety/createModerationStore.js';
import createReportStore from '../safety/createReportStore.js';
import createWarningStore from '../safety/createWarningStore.js';
import createTrackerStore from '../tracker/createTrackerStore.js';

// Each store is handed the ones before it.
const FACTORIES = {
  tracker: createTrackerStore,
  catalogue: createCatalogueStore,
  search: createSearchStore,
  blocks: createBlockStore,
  reports: createReportStore,
  warnings: createWarningStore,
  moderation: createModerationStore,
  settings: createSettingsStore,
  push: createPushStore,
  activity: createActivityStore,
  rooms: createRoomsStore,
  replies: createReplyStore,
  account: createAccountStore,
};

// Made anew for each member who signs in, so nothing in memory passes from one account to the next.
const createMemberStores = (context) => {
  const services = createMemberServices(context.firebase, context.uid);
  const stores = {};
  for (const [name, create] of Object.entries(FACTORIES)) {
    stores[name] = create({ ...context, ...stores, services });
  }
  return stores;
};

export default createMemberStores;
