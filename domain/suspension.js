// A suspension with no end is permanent. One with an end lapses by itself, with no write.
export const isSuspended = ({ status, suspendedUntil }, now) => (
  status === 'suspended' && (suspendedUntil === null || suspendedUntil > now)
);
