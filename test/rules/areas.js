import blocks from './areas/blocks.js';
import catalogue from './areas/catalogue.js';
import devices from './areas/devices.js';
import erasing from './areas/erasing.js';
import follows from './areas/follows.js';
import gate from './areas/gate.js';
import marks from './areas/marks.js';
import messages from './areas/messages.js';
import moderation from './areas/moderation.js';
import notices from './areas/notices.js';
import profiles from './areas/profiles.js';
import progress from './areas/progress.js';
import rateLimits from './areas/rateLimits.js';
import reactions from './areas/reactions.js';
import serverOnly from './areas/serverOnly.js';
import settings from './areas/settings.js';
import slots from './areas/slots.js';
import suspension from './areas/suspension.js';

// Cases are data, so that Jest and the mutation run try the very same ones.
const AREAS = {
  profiles,
  catalogue,
  follows,
  marks,
  progress,
  gate,
  messages,
  erasing,
  reactions,
  slots,
  rateLimits,
  suspension,
  blocks,
  settings,
  devices,
  notices,
  moderation,
  serverOnly,
};

export default AREAS;
