import { auth } from '../shared/admin.js';
import findCredential from '../shared/findCredential.js';

const credentialFor = async (email, callerId) => {
  const existing = await findCredential(auth.getUserByEmail(email));
  if (existing && (existing.emailVerified || existing.uid === callerId)) {
    return existing;
  }
  // Whoever signed up with this address never proved it. A new password alone would leave them signed in.
  if (existing) {
    await auth.deleteUser(existing.uid);
  }
  return auth.createUser({ email, emailVerified: true });
};

// Signs in whoever has just proved that `email` is theirs.
const claimAddress = async ({ email, newPassword, callerId }) => {
  const { uid, emailVerified } = await credentialFor(email, callerId);
  if (newPassword || !emailVerified) {
    await auth.updateUser(uid, { emailVerified: true, ...(newPassword && { password: newPassword }) });
  }
  return { token: await auth.createCustomToken(uid) };
};

export default claimAddress;
