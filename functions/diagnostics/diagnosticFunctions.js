import { HttpsError, onRequest } from 'firebase-functions/https';
import { crashSchema } from '../../domain/crashes.js';
import { DAY, HOUR } from '../../domain/durations.js';
import { db } from '../shared/admin.js';
import { parseArguments, refusal } from '../shared/callable.js';
import keyedHash from '../shared/keyedHash.js';
import { callerAddress, spend } from '../shared/rateLimit.js';

const MAX_BYTES = 8192;
const PER_CALLER_PER_HOUR = 10;
const KEPT_FOR = 30 * DAY;

const recordCrash = async (hashKey, request) => {
  if (request.method !== 'POST' || !(request.rawBody?.length <= MAX_BYTES)) {
    throw refusal('invalid-argument', `POST a crash as JSON of at most ${MAX_BYTES} bytes.`);
  }
  const crash = parseArguments(crashSchema, request.body);
  await spend(
    [{ name: 'crashes', subject: keyedHash(hashKey, callerAddress(request)), most: PER_CALLER_PER_HOUR, per: HOUR }],
    'Too many crashes were sent from this address.',
  );
  await db.collection('crashes').add({ ...crash, expiresAt: new Date(Date.now() + KEPT_FOR) });
};

const diagnosticFunctions = ({ hashKey }) => ({
  // Plain HTTP, because a callable would attach the viewer's token.
  recordCrash: onRequest({ cors: true, maxInstances: 2, secrets: hashKey.secrets }, async (request, response) => {
    try {
      await recordCrash(hashKey, request);
      response.sendStatus(204);
    } catch (error) {
      if (!(error instanceof HttpsError)) {
        throw error;
      }
      response.status(error.httpErrorCode.status).json({ error: error.message });
    }
  }),
});

export default diagnosticFunctions;
