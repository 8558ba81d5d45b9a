import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import createSmtpMailer from './account/createSmtpMailer.js';
import createFunctions from './createFunctions.js';

const smtpUrl = defineSecret('SMTP_URL');
const hashKey = defineSecret('HASH_KEY');
const from = defineString('MAIL_FROM', {
  description: 'The sender of sign-in codes, as in: Seenroom <hello@example.com>',
});
const warmInstances = defineInt('WARM_INSTANCES', {
  default: 0,
  description: 'Instances of each count trigger to keep running. One spares the first reaction a cold start.',
});

export const { account, diagnostics, notifications, rooms, safety, tracker } = createFunctions({
  mailer: createSmtpMailer({ smtpUrl, from }),
  // The operator's `{ secrets, send({ token, platform, message }) }` goes here. Without one, nothing is pushed.
  pushSender: null,
  hashKey: { secrets: [hashKey], value: () => hashKey.value() },
  warmInstances,
});
