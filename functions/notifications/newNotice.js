import { FieldValue } from 'firebase-admin/firestore';
import { DAY } from '../../domain/durations.js';

const LIFETIME = 90 * DAY;

const newNotice = (kind, fields) => ({
  ...fields,
  kind,
  read: false,
  createdAt: FieldValue.serverTimestamp(),
  expiresAt: new Date(Date.now() + LIFETIME),
});

export default newNotice;
