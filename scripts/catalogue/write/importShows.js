import mapBy from '../../../domain/mapBy.js';
import episodeCountOf from '../episodeCountOf.js';
import { caughtFaults } from '../faults.js';
import episodeWrites from '../plan/episodeWrites.js';
import planShow from '../plan/planShow.js';
import { EPISODES_PER_COMMIT } from './commits.js';
import createCatalogueReader from './createCatalogueReader.js';
import inParallel from './inParallel.js';
import saveChanges from './saveChanges.js';

export const COMMITS_AT_ONCE = 8;

const SHOWS_PER_COMMIT = 50;

// Short shows share a commit. The longest come first, so that the run does not end by waiting on one of them.
const inLoads = (shows) => {
  const loads = [];
  for (const show of shows.toSorted((a, b) => b.episodes.length - a.episodes.length)) {
    const load = loads.at(-1);
    if (load?.length < SHOWS_PER_COMMIT && episodeCountOf([...load, show]) <= EPISODES_PER_COMMIT) {
      load.push(show);
    } else {
      loads.push([show]);
    }
  }
  return loads;
};

// Resolves to an outcome for each show: `{ title, status, tally }`, or `{ title, status: 'stopped', faults }`.
const importShows = async (database, shows, { allowRemovals, progress } = {}) => {
  const reader = createCatalogueReader(database);
  const storedShows = mapBy(await reader.shows(shows.map(({ id }) => id)), 'id');
  const markers = mapBy(await reader.unfinishedImports(), 'id');
  const outcomes = new Map();
  const stop = (showId, faults) => outcomes.set(showId, { status: 'stopped', faults });

  // Resolves to null where there is nothing to write.
  const changeFor = async (show) => {
    const [record, marker] = [storedShows.get(show.id), markers.get(show.id)];
    const guide = record ? await reader.guideOf(show.id) : [];
    const { status, tally, ...plan } = planShow(show, record && { ...record, episodes: guide }, { allowRemovals });
    outcomes.set(show.id, { status, tally });
    if (status === 'unchanged' && !marker) {
      return null;
    }
    // The guide mirrors the episodes for a fraction of the reads, unless a run was killed between the two.
    const writes = episodeWrites(plan, marker ? await reader.episodesOf(show.id) : guide);
    return { plan, writes, storedAt: record?.updateTime, markedAt: marker?.updateTime };
  };

  const importLoad = async (load) => {
    const changes = [];
    for (const show of load) {
      try {
        changes.push(await changeFor(show));
      } catch (error) {
        stop(show.id, caughtFaults(error));
      }
    }
    for (const [showId, faults] of await saveChanges(database, changes.filter(Boolean))) {
      stop(showId, faults);
    }
    progress?.increment(episodeCountOf(load));
  };

  progress?.start(episodeCountOf(shows), 0);
  await inParallel(inLoads(shows), COMMITS_AT_ONCE, importLoad);
  return shows.map(({ id, title }) => ({ title, ...outcomes.get(id) }));
};

export default importShows;
