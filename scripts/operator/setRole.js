import paths from '../../domain/paths.js';
import { CommandError } from './errors.js';

// A Function copies the role from the profile into the account's claims.
const setRole = async ({ db, answerTo }, handle, role) => {
  const reservation = await answerTo(db.doc(paths.handle(handle)).get());
  if (!reservation.exists) {
    throw new CommandError(`Nobody has the handle ${handle}.`);
  }
  const userId = reservation.get('userId');
  const profile = userId && await answerTo(db.doc(paths.user(userId)).get());
  if (!profile?.exists) {
    throw new CommandError(`The account with the handle ${handle} was deleted.`);
  }
  const changed = profile.get('role') !== role;
  if (changed) {
    await answerTo(profile.ref.update({ role }));
  }
  return { handle: profile.get('handle'), changed };
};

export default setRole;
