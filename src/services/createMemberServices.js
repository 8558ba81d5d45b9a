import createAccountService from './createAccountService.js';
import createBlockService from './createBlockService.js';
import createCatalogueService from './createCatalogueService.js';
import createDeviceService from './createDeviceService.js';
import createModerationService from './createModerationService.js';
import createNoticeService from './createNoticeService.js';
import createPostingService from './createPostingService.js';
import createRoomService from './createRoomService.js';
import createSettingsService from './createSettingsService.js';
import createTrackerService from './createTrackerService.js';

const createMemberServices = (firebase, uid) => ({
  account: createAccountService(firebase),
  blocks: createBlockService(firebase, uid),
  catalogue: createCatalogueService(firebase),
  devices: createDeviceService(firebase, uid),
  moderation: createModerationService(firebase),
  notices: createNoticeService(firebase, uid),
  posting: createPostingService(firebase, uid),
  rooms: createRoomService(firebase),
  settings: createSettingsService(firebase, uid),
  tracker: createTrackerService(firebase, uid),
});

export default createMemberServices;
