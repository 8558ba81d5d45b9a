import { auth } from '../shared/admin.js';
import { writeIfUnchanged } from '../shared/conflicts.js';
import findCredential from '../shared/findCredential.js';

// Works from the profile as it is now, since triggers come in any order.
// Writing `claimedRole` tells the member's phone that a fresh token will carry the role.
const syncRoleClaim = async (profileRef) => {
  for (;;) {
    const profile = await profileRef.get();
    if (!profile.exists) {
      return;
    }
    const role = profile.get('role');
    await findCredential(auth.setCustomUserClaims(profile.id, role === 'moderator' ? { role } : null));
    if (await writeIfUnchanged(profile, { claimedRole: role })) {
      return;
    }
  }
};

export default syncRoleClaim;
