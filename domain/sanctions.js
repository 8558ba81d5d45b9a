import { WEEK } from './durations.js';

export const GOOD_STANDING = { status: 'active', suspendedUntil: null };

// A suspension with no end is permanent. One with an end lapses by itself, with no write.
export const isSuspended = ({ status, suspendedUntil }, now) => (
  status === 'suspended' && (suspendedUntil === null || suspendedUntil > now)
);

// An account's status once a sanction is given at the time `at`. No sanction shortens a suspension.
export const afterSanction = (account, sanction, at) => {
  const permanent = account.status === 'suspended' && account.suspendedUntil === null;
  if (sanction === 'suspendForever' || permanent) {
    return { status: 'suspended', suspendedUntil: null };
  }
  if (sanction === 'suspendWeek') {
    return { status: 'suspended', suspendedUntil: Math.max(account.suspendedUntil ?? 0, at + WEEK) };
  }
  return sanction === 'warn' && !isSuspended(account, at) ? { status: 'warned', suspendedUntil: null } : account;
};
