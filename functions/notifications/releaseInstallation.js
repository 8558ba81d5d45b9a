import { db } from '../shared/admin.js';
import { wins } from '../shared/conflicts.js';

// An account that signed out offline could not remove its device. The installation belongs to whoever registered last.
const releaseInstallation = async (installationId) => {
  const devices = await db.collection('devices').where('installationId', '==', installationId).get();
  const [, ...earlier] = devices.docs.sort((a, b) => (a.updateTime < b.updateTime ? 1 : -1));
  await Promise.all(earlier.map(({ ref, updateTime }) => wins(ref.delete({ lastUpdateTime: updateTime }))));
};

export default releaseInstallation;
