import paths from '../../domain/paths.js';
import commit from './commit.js';

const createDeviceService = ({ writer }, userId) => ({
  register: (device) => commit(writer, ({ set }) => (
    set(paths.device(userId, device.installationId), { ...device, userId })
  )),

  remove: (installationId) => commit(writer, ({ remove }) => remove(paths.device(userId, installationId))),
});

export default createDeviceService;
