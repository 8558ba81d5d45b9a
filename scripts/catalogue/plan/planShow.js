import countOf from '../../../domain/countOf.js';
import { EPISODES_PER_GUIDE_PAGE } from '../../../domain/episodes.js';
import inChunks from '../../../domain/inChunks.js';
import mapBy from '../../../domain/mapBy.js';
import { searchKeysOf } from '../../../domain/search.js';
import digestOf from '../digestOf.js';
import { Fault } from '../faults.js';
import { MAX_EPISODES_PER_SHOW, MAX_GUIDE_PAGE_BYTES } from '../limits.js';
import { guideEntry, inGuideOrder, isStoredAs, seasonCountOf } from './guide.js';
import refuseHandovers from './refuseHandovers.js';
import refuseRemovals from './refuseRemovals.js';

const refuseOversize = ({ place }, pages) => {
  if (pages.flat().length > MAX_EPISODES_PER_SHOW) {
    const limit = countOf(MAX_EPISODES_PER_SHOW, 'episode');
    throw new Fault(place, `With its retired episodes, the show would be over the limit of ${limit}.`);
  }
  if (pages.some((page) => Buffer.byteLength(JSON.stringify(page)) > MAX_GUIDE_PAGE_BYTES)) {
    const page = countOf(EPISODES_PER_GUIDE_PAGE, 'episode');
    throw new Fault(place, `The show is over the limit of 1 MB for each ${page}. Shorten their titles.`);
  }
};

// Known episodes come first and in their stored order, so that ties, and with them retired episodes, stay in place.
const mergeEpisodes = (listed, known) => inGuideOrder(
  [...new Map([...known, ...listed]).values()].map((episode) => (
    guideEntry(episode, { retired: !listed.has(episode.id) })
  )),
);

const statusOf = (entry, stored) => {
  if (!stored) {
    return 'added';
  }
  if (isStoredAs(entry, stored)) {
    return 'unchanged';
  }
  return entry.retired ? 'retired' : 'changed';
};

// What Firestore should hold for a show that was read, given the stored show with its guide's `episodes`, if any.
const planShow = (show, stored, { allowRemovals = false } = {}) => {
  if (stored) {
    refuseHandovers(show, stored);
  }
  if (stored && !allowRemovals) {
    refuseRemovals(show, stored);
  }
  const known = mapBy(stored?.episodes ?? [], 'id');
  const episodes = mergeEpisodes(mapBy(show.episodes, 'id'), known);
  const pages = inChunks(episodes, EPISODES_PER_GUIDE_PAGE);
  refuseOversize(show, pages);

  const { id, place, title, year, network, rank } = show;
  const content = { title, year, network, rank, seasonCount: seasonCountOf(episodes), searchKeys: searchKeysOf(show) };
  const revision = digestOf([content, pages]);
  const tally = { added: 0, changed: 0, retired: 0, unchanged: 0 };
  for (const entry of episodes) {
    tally[statusOf(entry, known.get(entry.id))] += 1;
  }
  const status = statusOf({ revision }, stored);
  return { id, place, fields: { ...content, revision }, episodes, pages, status, tally };
};

export default planShow;
