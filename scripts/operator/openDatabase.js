import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import countOf from '../../domain/countOf.js';
import { SECOND } from '../../domain/durations.js';
import { CommandError } from './errors.js';

const SIGN_IN = 'run `gcloud auth application-default login`, or set GOOGLE_APPLICATION_CREDENTIALS to a key file';
const CHECK_CONNECTION = 'check the connection and run the command again';

const EXPLANATIONS = {
  [GrpcStatus.UNAVAILABLE]: `cannot be reached: ${CHECK_CONNECTION}`,
  [GrpcStatus.UNAUTHENTICATED]: `did not accept your credentials: ${SIGN_IN}`,
  [GrpcStatus.PERMISSION_DENIED]: 'refused access: check the project id, and that you are a Cloud Datastore User there',
  [GrpcStatus.RESOURCE_EXHAUSTED]: 'is over its quota: run the command again later',
};

// Pass every request through `answerTo`, which turns silence or a refusal into a sentence for the operator.
const openDatabase = async ({ projectId, timeoutSeconds }) => {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  const name = emulator ? `The Firestore emulator at ${emulator}` : `Firestore in ${projectId}`;
  const silence = `${name} did not answer in ${countOf(timeoutSeconds, 'second')}: ${CHECK_CONNECTION}.`;

  const explained = (cause) => {
    if (!Number.isInteger(cause.code)) {
      return cause;
    }
    return new CommandError(`${name} ${EXPLANATIONS[cause.code] ?? `answered "${cause.message}"`}.`, { cause });
  };

  const answerTo = (request) => new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CommandError(silence)), timeoutSeconds * SECOND);
    request.then(resolve, (error) => reject(explained(error))).finally(() => clearTimeout(timer));
  });

  // Left to the Firestore client, missing credentials end in a rejection that no caller can catch.
  if (!emulator) {
    const signIn = async () => applicationDefault().getAccessToken();
    await answerTo(signIn().catch((cause) => {
      throw new CommandError(`Could not sign in to Google Cloud: if you are online, ${SIGN_IN}.`, { cause });
    }));
  }
  return { db: getFirestore(initializeApp({ projectId }, projectId)), answerTo };
};

export default openDatabase;
