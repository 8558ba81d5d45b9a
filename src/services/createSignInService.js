import { createUserWithEmailAndPassword, signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { Outage, Refusal } from '../utils/failures.js';
import withDeadline from '../utils/withDeadline.js';
import { callFunction } from './requests.js';

const NO_MATCH = "That e-mail and password don't match an account.";
const OUTAGES = [undefined, 'auth/network-request-failed', 'auth/timeout', 'auth/internal-error'];
const REFUSALS = {
  'auth/invalid-credential': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/email-already-in-use': 'That address already has an account. Sign in, or use "Forgot your password?".',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or sign in with a code.',
  'auth/user-disabled': 'This account has been disabled.',
};

const askAuth = (request) => withDeadline(request).catch((error) => {
  throw OUTAGES.includes(error.code)
    ? new Outage(error)
    : new Refusal(error.code, REFUSALS[error.code] ?? `Sign-in was refused (${error.code}).`);
});

const createSignInService = ({ auth, functions }) => ({
  requestCode: (email) => callFunction(functions, 'account-requestCode', { email }),

  redeemCode: (proof) => callFunction(functions, 'account-redeemCode', proof),

  signInWithToken: (token) => askAuth(signInWithCustomToken(auth, token)),

  signInWithPassword: (email, password) => askAuth(signInWithEmailAndPassword(auth, email, password)),

  signUpWithPassword: (email, password) => askAuth(createUserWithEmailAndPassword(auth, email, password)),

  createProfile: (profile) => callFunction(functions, 'account-createProfile', profile),
});

export default createSignInService;
