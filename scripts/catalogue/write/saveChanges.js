import { episodeCode } from '../../../domain/episodes.js';
import mapBy from '../../../domain/mapBy.js';
import { isConflict } from '../../../functions/shared/conflicts.js';
import { caughtFaults, Fault } from '../faults.js';
import { commitAtOnce, commitInSteps, EPISODES_PER_COMMIT } from './commits.js';
import createCatalogueReader from './createCatalogueReader.js';

// Resolves to false if Firestore did not hold what the commit expected.
const lands = (commit) => commit.then(() => true, (error) => {
  if (isConflict(error.cause)) {
    return false;
  }
  throw error;
});

// Checks `isNew` against Firestore, and throws a fault if another show has one of the ids.
const verifiedWrites = async (database, { plan, writes }) => {
  const added = mapBy(writes.filter(({ isNew }) => isNew).map(({ entry }) => entry), 'id');
  const existing = mapBy(await createCatalogueReader(database).ownersOf([...added.keys()]), 'id');
  const taken = [...existing.values()].find(({ showId }) => showId !== plan.id);
  if (taken) {
    throw new Fault(
      `${plan.place}, ${episodeCode(added.get(taken.id))}`,
      `The episode ${taken.id} belongs to the show ${taken.showId}, and shows cannot share a room. `
      + 'Take it out of this file.',
    );
  }
  return writes.map(({ entry, isNew }) => ({ entry, isNew: isNew && !existing.has(entry.id) }));
};

const saveWithCare = async (database, change) => {
  const writes = await verifiedWrites(database, change);
  if (!await lands(commitInSteps(database, { ...change, writes }))) {
    throw new Fault(change.plan.place, 'Another import changed this show at the same time. Run this one again.');
  }
};

// Resolves to a map from the id of each show that could not be saved to its faults.
const saveChanges = async (database, changes) => {
  const faults = new Map();
  // One commit fails whole on a taken id, so it can go without looking first. Several could fail halfway.
  const fitOneCommit = changes.length > 0 && changes.flatMap(({ writes }) => writes).length <= EPISODES_PER_COMMIT;
  if (fitOneCommit && await lands(commitAtOnce(database, changes))) {
    return faults;
  }
  for (const change of changes) {
    await saveWithCare(database, change).catch((error) => faults.set(change.plan.id, caughtFaults(error)));
  }
  return faults;
};

export default saveChanges;
