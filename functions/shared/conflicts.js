import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICTS = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND, GrpcStatus.FAILED_PRECONDITION];

export const isConflict = (error) => CONFLICTS.includes(error?.code);

// False when a write with a precondition found that someone else had got there first.
export const wins = (write) => write.then(() => true, (error) => {
  if (!isConflict(error)) {
    throw error;
  }
  return false;
});

// Writes only if the document is still as it was in `snapshot`. Unlike a transaction, this holds no lock.
export const writeIfUnchanged = (snapshot, fields) => wins(
  snapshot.exists ? snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime }) : snapshot.ref.create(fields),
);
