import createFunctions from '../../functions/createFunctions.js';
import { localMailer, localPushSender } from './localDelivery.js';

export const { account, diagnostics, notifications, rooms, safety, tracker } = createFunctions({
  mailer: localMailer,
  pushSender: localPushSender,
  hashKey: { secrets: [], value: () => 'a key for the emulators only' },
  warmInstances: 0,
});
