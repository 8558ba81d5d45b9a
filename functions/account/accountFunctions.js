import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';
import { codeSchema, emailSchema, handleSchema, newPasswordSchema } from '../../domain/account.js';
import { birthDateSchema, utcOffsetSchema } from '../../domain/age.js';
import { idSchema } from '../../domain/ids.js';
import paths from '../../domain/paths.js';
import { callable, memberCallable, signedInCallable } from '../shared/callable.js';
import { callerAddress } from '../shared/rateLimit.js';
import beginDeletion from './beginDeletion.js';
import claimAddress from './claimAddress.js';
import createProfile from './createProfile.js';
import emailData from './emailData.js';
import finishDeletion from './finishDeletion.js';
import { redeemCode, requestCode } from './signInCodes.js';

const LARGE_JOB = { memory: '1GiB', timeoutSeconds: 540 };

const PROOF = z.strictObject({
  requestId: idSchema,
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema.nullish(),
});
const PROFILE = z.strictObject({
  birthDate: birthDateSchema,
  utcOffset: utcOffsetSchema,
  handle: handleSchema.nullish(),
});

const accountFunctions = ({ mailer, hashKey }) => ({
  requestCode: callable(
    { schema: z.strictObject({ email: emailSchema }), secrets: [...mailer.secrets, ...hashKey.secrets] },
    ({ email }, { rawRequest }) => requestCode({ mailer, hashKey }, { email, caller: callerAddress(rawRequest) }),
  ),

  redeemCode: callable({ schema: PROOF, secrets: hashKey.secrets }, async (proof, request) => {
    await redeemCode({ hashKey }, proof);
    return claimAddress({ ...proof, callerId: request.auth?.uid });
  }),

  createProfile: signedInCallable(
    { schema: PROFILE, secrets: hashKey.secrets },
    (profile, { uid }) => createProfile({ hashKey }, uid, profile),
  ),

  emailData: memberCallable(
    { schema: z.strictObject({}), secrets: mailer.secrets, ...LARGE_JOB },
    (_, member) => emailData({ mailer }, member),
  ),

  beginDeletion: memberCallable(
    { schema: z.strictObject({ erasePosts: z.boolean() }), secrets: hashKey.secrets },
    (choice, { uid }) => beginDeletion({ hashKey }, uid, choice),
  ),

  // Any write to the record runs this again, which is how an operator restarts one whose retries ran out.
  finishDeletion: onDocumentWritten(
    { document: paths.deletion('{uid}'), retry: true, ...LARGE_JOB },
    ({ params, data: { after } }) => after.exists && finishDeletion(params.uid, after.data()),
  ),
});

export default accountFunctions;
