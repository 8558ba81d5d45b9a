import { doc } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { commit } from './requests.js';

const createDeviceService = ({ db }, userId) => ({
  register: (device) => commit(db, (transaction) => (
    transaction.set(doc(db, paths.device(userId, device.installationId)), { ...device, userId })
  )),

  remove: (installationId) => commit(db, (transaction) => (
    transaction.delete(doc(db, paths.device(userId, installationId)))
  )),
});

export default createDeviceService;
