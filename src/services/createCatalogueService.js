import { collection, documentId, limit, orderBy, query, where } from 'firebase/firestore';
import { joinGuidePages } from '../../domain/episodes.js';
import paths from '../../domain/paths.js';
import { readRecords } from './records.js';

const EXACT_MATCHES = 10;
const OTHER_MATCHES = 25;

const createCatalogueService = ({ db }) => {
  const readShows = async (...constraints) => {
    const records = await readRecords(query(collection(db, 'shows'), ...constraints));
    return records.map(({ searchKeys, ...show }) => show);
  };

  const readByKey = (key, most) => (
    readShows(where('searchKeys', 'array-contains', key), orderBy('rank', 'desc'), limit(most))
  );

  return {
    readShowsById: (showIds) => readShows(where(documentId(), 'in', showIds)),

    readPopular: (most) => readShows(orderBy('rank', 'desc'), limit(most)),

    // Exact titles get a query of their own, so that popular shows which start the same way cannot crowd them out.
    // Words that are no phrase of any title, as in "game thrones", are looked up by the longest of them.
    readCandidates: async ({ exactKey, phraseKey, wordKey }) => {
      const found = await Promise.all([readByKey(exactKey, EXACT_MATCHES), readByKey(phraseKey, OTHER_MATCHES)]);
      const shows = found.flat();
      return shows.length > 0 || wordKey === phraseKey ? shows : readByKey(wordKey, OTHER_MATCHES);
    },

    readGuide: async (showId) => {
      const pages = await readRecords(collection(db, paths.guide(showId)));
      return { revision: pages[0]?.revision ?? null, episodes: joinGuidePages(pages) };
    },
  };
};

export default createCatalogueService;
