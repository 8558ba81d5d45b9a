import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { WEEK } from '../../../domain/durations.js';
import { MIN_QUERY_LENGTH, parseQuery, rankMatches } from '../../../domain/search.js';

const POPULAR_COUNT = 200;
const MOST_RESULTS = 40;
const TYPING_PAUSE_MS = 120;

const POPULAR = z.object({ showIds: z.array(z.string()), at: z.number() });

// The saved catalogue answers at once, and the server's finds are then ranked in with it.
// `status` is `asking` the server, `answered`, or `unanswered` if the results are only what the phone had.
const createSearchStore = ({ services, saved, catalogue, onClose }) => {
  let popular = saved.read('popular', POPULAR) ?? { showIds: [], at: 0 };
  let latestAsk = null;
  let pause;

  const refreshPopular = async () => {
    const shows = await services.catalogue.readPopular(POPULAR_COUNT);
    catalogue.getState().remember(shows);
    popular = { showIds: shows.map(({ id }) => id), at: Date.now() };
    saved.write('popular', popular);
  };

  const browse = () => {
    const list = () => popular.showIds.map((showId) => catalogue.getState().shows[showId]).filter(Boolean);
    const fresh = popular.at > Date.now() - WEEK && list().length > 0;
    return { browsing: true, list, fetch: fresh ? null : refreshPopular };
  };

  const lookUp = (query) => ({
    browsing: false,
    list: () => rankMatches(Object.values(catalogue.getState().shows), query).slice(0, MOST_RESULTS),
    fetch: query.phrase && (async () => catalogue.getState().remember(await services.catalogue.readCandidates(query))),
  });

  onClose(() => clearTimeout(pause));

  return createStore((set) => ({
    results: [],
    browsing: true,
    status: 'asking',

    search: (text) => {
      const ask = text.trim().length < MIN_QUERY_LENGTH ? browse() : lookUp(parseQuery(text));
      const show = (status) => ask === latestAsk && set({ status, browsing: ask.browsing, results: ask.list() });
      latestAsk = ask;
      clearTimeout(pause);
      show(ask.fetch ? 'asking' : 'answered');
      if (ask.fetch) {
        pause = setTimeout(() => ask.fetch().then(() => show('answered'), () => show('unanswered')), TYPING_PAUSE_MS);
      }
    },
  }));
};

export default createSearchStore;
