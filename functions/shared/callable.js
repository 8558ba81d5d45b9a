import { HttpsError, onCall } from 'firebase-functions/https';
import paths from '../../domain/paths.js';
import { db } from './admin.js';

// The app shows `message` to the viewer as it stands, and branches on `reason`.
export const refusal = (code, message, reason = code) => new HttpsError(code, message, { reason, message });

export const noProfile = () => refusal('permission-denied', 'This account has no profile.', 'no-profile');

export const parseArguments = (schema, data) => {
  const parsed = schema.safeParse(data);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw refusal('invalid-argument', `${path.join('.') || 'arguments'}: ${message}`);
  }
  return parsed.data;
};

// A Function that anyone may call. The handler sees only arguments that passed the zod `schema`.
export const callable = ({ schema, ...options }, handler) => onCall(
  options,
  (request) => handler(parseArguments(schema, request.data), request),
);

export const signedInCallable = (options, handler) => callable(options, (data, request) => {
  if (!request.auth) {
    throw refusal('unauthenticated', 'Sign in first.');
  }
  return handler(data, request.auth);
});

// A token outlives a deleted account by up to an hour, so membership is read from the profile on every call.
export const memberCallable = (options, handler) => signedInCallable(options, async (data, { uid, token }) => {
  const profile = await db.doc(paths.user(uid)).get();
  if (!profile.exists) {
    throw noProfile();
  }
  return handler(data, { uid, token, profile: profile.data() });
});
