import { HOUR } from '../../../domain/durations.js';
import { openStorage } from '../../../src/platform/encryptedStorage.js';
import createSavedData from '../../../src/stores/createSavedData.js';
import { saveProfile } from '../../../src/stores/session/savedProfile.js';

// Puts on the phone what an earlier launch by this member would have left: Auth's session and the profile.
const leaveSignedIn = async (uid, apiKey) => {
  const storage = await openStorage();
  const stsTokenManager = { refreshToken: 'refresh', accessToken: 'access', expirationTime: Date.now() + HOUR };
  const user = { uid, emailVerified: true, isAnonymous: false, stsTokenManager };
  storage.set(`firebase:authUser:${apiKey}:seenroom`, JSON.stringify(user));
  saveProfile(createSavedData(storage, uid), { id: uid, handle: 'tidepool', role: 'viewer', status: 'active' });
};

export default leaveSignedIn;
