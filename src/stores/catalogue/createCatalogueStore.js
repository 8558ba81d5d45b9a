import { createStore } from 'zustand/vanilla';
import { HOUR } from '../../../domain/durations.js';
import { IDS_PER_QUERY } from '../../../domain/ids.js';
import inChunks from '../../../domain/inChunks.js';
import { failureText } from '../../utils/failures.js';
import { onResume } from '../createConnectionStore.js';
import createSavedCatalogue from './createSavedCatalogue.js';

const RECHECK_AFTER = 6 * HOUR;
const MISSING = "This show isn't in the catalogue.";

// Shows and their guides. A guide is fetched again only when its show's revision has changed.
const createCatalogueStore = ({ services, saved, connection, tracker, onClose }) => {
  const onPhone = createSavedCatalogue(saved, (showId) => showId in tracker.getState().shows);
  const checkedAt = new Map();

  const noteFailures = (showIds, failureOf) => store.setState(({ failures }) => ({
    failures: { ...failures, ...Object.fromEntries(showIds.map((showId) => [showId, failureOf(showId)])) },
  }));

  const remember = (shows) => {
    onPhone.putShows(shows);
    store.setState({ shows: onPhone.shows() });
  };

  const updateGuide = async ({ id, revision }) => {
    if (onPhone.guide(id)?.revision !== revision) {
      onPhone.putGuide(id, await services.catalogue.readGuide(id));
    }
  };

  const refresh = async (showIds) => {
    showIds.forEach((showId) => checkedAt.set(showId, Date.now()));
    noteFailures(showIds, () => null);
    for (const chunk of inChunks(showIds, IDS_PER_QUERY)) {
      try {
        const shows = await services.catalogue.readShowsById(chunk);
        remember(shows);
        await Promise.all(shows.map(updateGuide));
        noteFailures(chunk, (showId) => (shows.some(({ id }) => id === showId) ? null : MISSING));
      } catch (failure) {
        chunk.forEach((showId) => checkedAt.delete(showId));
        noteFailures(chunk, () => failureText(failure));
      }
    }
  };

  // The last watched come first, as they do on My Shows.
  const refreshFollowed = () => {
    const due = Object.entries(tracker.getState().shows)
      .filter(([showId, { following }]) => following && !(checkedAt.get(showId) > Date.now() - RECHECK_AFTER))
      .sort(([, a], [, b]) => b.markedAt - a.markedAt)
      .map(([showId]) => showId);
    if (due.length > 0 && connection.getState().connected) {
      refresh(due);
    }
  };

  const store = createStore(() => ({
    shows: onPhone.shows(),
    failures: {},
    episodesOf: (showId) => onPhone.guide(showId)?.episodes ?? null,
    refresh,
    remember,
  }));

  refreshFollowed();
  onClose(tracker.subscribe(refreshFollowed));
  onClose(onResume(connection, refreshFollowed));
  return store;
};

export default createCatalogueStore;
