import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES } from '../../domain/account.js';
import { DAY, HOUR, MINUTE } from '../../domain/durations.js';
import { db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import keyedHash from '../shared/keyedHash.js';
import { spend } from '../shared/rateLimit.js';
import sendMail from '../shared/sendMail.js';

const TRIES = 5;
const TOO_MANY = 'Too many codes were asked for. Try again later, or use a password.';

const codes = () => db.collection('signInCodes');

const codeMail = (to, code) => ({
  to,
  subject: 'Your Seenroom code',
  text: [
    `Your Seenroom code is ${code}.`,
    `It works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`,
  ].join('\n\n'),
});

// Never looks the address up, so neither the answer nor its timing tells who has an account.
export const requestCode = async ({ mailer, hashKey }, { email, caller }) => {
  await spend([{ name: 'codes-caller', subject: keyedHash(hashKey, caller), most: 60, per: HOUR }], TOO_MANY);
  // The limits on a pair keep one stranger from using up all of an address's codes.
  const refund = await spend([
    { name: 'codes-pair', subject: keyedHash(hashKey, email, caller), most: 5, per: HOUR },
    { name: 'codes-pair-day', subject: keyedHash(hashKey, email, caller), most: 10, per: DAY },
    { name: 'codes-address', subject: keyedHash(hashKey, email), most: 25, per: DAY },
  ], TOO_MANY);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const request = codes().doc();
  await request.create({
    hash: keyedHash(hashKey, request.id, email, code),
    triesLeft: TRIES,
    expiresAt: new Date(Date.now() + CODE_MINUTES * MINUTE),
  });
  await sendMail(mailer, codeMail(email, code), refund);
  return { requestId: request.id };
};

// Only whoever asked for a code knows its `requestId`, so nobody else can spend its tries.
export const redeemCode = async ({ hashKey }, { requestId, email, code }) => {
  const right = await db.runTransaction(async (transaction) => {
    const request = await transaction.get(codes().doc(requestId));
    if (!request.exists || request.get('expiresAt').toMillis() <= Date.now()) {
      throw refusal('failed-precondition', 'That code no longer works. Ask for a new one.', 'code-expired');
    }
    const matches = request.get('hash') === keyedHash(hashKey, requestId, email, code);
    const triesLeft = request.get('triesLeft') - 1;
    if (matches || triesLeft === 0) {
      transaction.delete(request.ref);
    } else {
      transaction.update(request.ref, { triesLeft });
    }
    return matches;
  });
  if (!right) {
    throw refusal('permission-denied', "That code isn't right. Check the newest e-mail from us.", 'wrong-code');
  }
};
