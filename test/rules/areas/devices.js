import { where } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { cannot, only } from '../support/cases.js';
import { AN_ID, fieldCases, NOT_A_TEXT, NOT_AN_ID, NOT_THE_CALLER, ofLength } from '../support/fields.js';
import { readByOwner } from '../support/ownership.js';
import { ADA, BEN, owner } from '../support/people.js';
import { list, remove, set } from '../support/requests.js';

const PHONE = { userId: ADA, installationId: 'phone', pushToken: 'token:1', platform: 'ios' };
const DEVICE = paths.device(ADA, 'phone');
const given = { [DEVICE]: PHONE };

const register = (data) => set(paths.device(ADA, data.installationId), data);

export default [
  ...readByOwner(DEVICE, { given }),
  cannot('find out who else used an installation', list('devices', where('installationId', '==', 'phone')), { given }),
  ...only([owner], 'register a device', register(PHONE)),
  ...only([owner], "renew a device's token", register({ ...PHONE, pushToken: 'token:2' }), { given }),
  ...only([owner], 'delete a device', remove(DEVICE), { given }),
  ...only([owner], 'delete a device that does not exist', remove(DEVICE)),
  cannot("file a device under another member's id", set(paths.device(BEN, 'phone'), PHONE)),
  cannot("file a device under another installation's id", set(paths.device(ADA, 'tablet'), PHONE)),

  ...fieldCases('a device', {
    valid: PHONE,
    write: register,
    accepted: {
      installationId: AN_ID,
      pushToken: { ...ofLength(1), ...ofLength(4096) },
      platform: { android: 'android', ...ofLength(16) },
    },
    refused: {
      userId: NOT_THE_CALLER,
      installationId: NOT_AN_ID,
      pushToken: { ...ofLength(0), ...ofLength(4097), ...NOT_A_TEXT },
      platform: { 'in capitals': 'IOS', ...ofLength(0), ...ofLength(17), ...NOT_A_TEXT },
    },
  }),
];
