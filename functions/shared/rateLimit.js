import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { db } from './admin.js';
import { refusal } from './callable.js';

// Google's front end appends the address it saw, and a caller can forge any entry before that one.
export const callerAddress = (request) => request.get('x-forwarded-for')?.split(',').at(-1).trim() ?? 'direct';

export const limitRef = (name, subject) => (
  db.doc(`rateLimits/${name}-${createHash('sha256').update(subject).digest('hex')}`)
);

// Takes one use from each rolling limit `{ name, subject, most, per }`, or from none and refuses with `message`.
// Resolves to a way to give the uses back, for work that then fails.
export const spend = async (limits, message) => {
  const now = Date.now();
  const refs = limits.map(({ name, subject }) => limitRef(name, subject));

  await db.runTransaction(async (transaction) => {
    const stored = await transaction.getAll(...refs);
    limits.forEach(({ most, per }, index) => {
      const uses = (stored[index].get('uses') ?? []).filter((at) => at > now - per);
      if (uses.length >= most) {
        throw refusal('resource-exhausted', message, 'rate-limited');
      }
      transaction.set(refs[index], { uses: [...uses, now], expiresAt: new Date(now + per) });
    });
  });

  return () => Promise.all(refs.map((ref) => ref.update({ uses: FieldValue.arrayRemove(now) })));
};
