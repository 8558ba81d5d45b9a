import createFunctions from '../../functions/createFunctions.js';
import { LOCAL_HASH_KEY } from '../emulators/project.js';
import { localMailer, localPushSender } from './localDelivery.js';

export const { account, diagnostics, notifications, rooms, safety, tracker } = createFunctions({
  mailer: localMailer,
  pushSender: localPushSender,
  hashKey: LOCAL_HASH_KEY,
  warmInstances: 0,
});
